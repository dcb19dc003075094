import { StyleSheet, View } from 'react-native';

import { Stat } from '../../../components/Stat';
import { formatNumber, pluralizeNoun } from '../../../utils/format';
import { formatMetricValue, listRecordedMetrics, METRICS } from '../metrics';

export function SessionStats({ session }) {
  return (
    <View style={styles.stats}>
      <Stat value={formatNumber(session.reps)} label={pluralizeNoun(session.reps, 'Rep')} />
      {listRecordedMetrics(session).map((metric) => (
        <Stat
          key={metric}
          value={formatMetricValue(metric, session[metric])}
          unit={METRICS[metric].unit}
          label={METRICS[metric].shortLabel}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: 8 },
});
