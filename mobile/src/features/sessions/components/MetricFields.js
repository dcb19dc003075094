import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { TextButton } from '../../../components/Button';
import { FormTextField } from '../../../components/form/formFields';
import { Column, Row } from '../../../components/Layout';
import { joinDetails } from '../../../utils/format';
import { parseDecimal } from '../../../utils/validation';
import { useDrillBests, useRecentDrills } from '../../players/queries';
import {
  formatMetric,
  formatMetricValue,
  isBetterThan,
  listRecordedMetrics,
  METRIC_NAMES,
  METRICS,
} from '../metrics';
import { metricSchemas } from '../sessionForm';

/** The drill's default metrics and any that have a value; the others are one tap away. */
export function MetricFields({ form, drill, playerId }) {
  const [visibleMetrics, setVisibleMetrics] = useState(() => [
    ...new Set([...(drill.metrics ?? []), ...listRecordedMetrics(form.getValues())]),
  ]);
  const bests = useDrillBests(playerId).filter(({ drillId }) => drillId === drill.id);
  const lastSession = useRecentDrills(playerId).find(({ drillId }) => drillId === drill.id);

  return (
    <View>
      <Row align="flex-start" wrap>
        {visibleMetrics.map((metric) => (
          <MetricField
            key={metric}
            form={form}
            metric={metric}
            lastValue={lastSession?.[metric]}
            best={bests.find((best) => best.metric === metric)}
          />
        ))}
      </Row>
      {visibleMetrics.length < METRIC_NAMES.length && (
        <Row justify={visibleMetrics.length > 0 ? 'flex-end' : 'flex-start'}>
          <TextButton
            title={visibleMetrics.length > 0 ? 'More metrics' : 'Add a speed, distance or time'}
            onPress={() => setVisibleMetrics([...new Set([...visibleMetrics, ...METRIC_NAMES])])}
          />
        </Row>
      )}
    </View>
  );
}

/** The last value is a hint and is not prefilled, because it would be saved as a new measurement. */
function MetricField({ form, metric, lastValue, best }) {
  const text = useWatch({ control: form.control, name: metric });
  const value = metricSchemas[metric].isValidSync(text) ? parseDecimal(text) : null;
  const beatsBest = best && value !== null && isBetterThan(value, best);
  const hint = joinDetails(
    lastValue && `Last ${formatMetricValue(metric, lastValue)}`,
    best && `Best ${formatMetricValue(metric, best.value)}`,
  );

  return (
    <Column gap={6} style={styles.field}>
      <FormTextField
        form={form}
        name={metric}
        label={METRICS[metric].label}
        unit={METRICS[metric].unit}
        hint={beatsBest ? undefined : hint}
        inputMode="decimal"
      />
      {beatsBest && (
        <Row>
          <Badge title={`Beats ${formatMetric(metric, best.value)}`} icon="trophy" tone="accent" />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: '40%', minWidth: 0 } });
