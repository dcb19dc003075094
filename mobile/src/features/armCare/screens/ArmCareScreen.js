import { Card } from '../../../components/Card';
import { BackHeader } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatNumber, pluralizeNoun } from '../../../utils/format';
import { DailyThrowBars } from '../components/DailyThrowBars';
import { FlagCard } from '../components/FlagCard';
import { RestGuide } from '../components/RestGuide';
import { useArmCareQuery } from '../queries';

export function ArmCareScreen({ route }) {
  const query = useArmCareQuery(route.params.playerId);

  return (
    <QueryScreen
      query={query}
      skeletonShapes={['card', 'chart']}
      header={<BackHeader title="Arm care" subtitle={query.data?.playerName} />}
    >
      {(armCare) => (
        <>
          <WorkloadCard status={armCare} />
          <RestGuide status={armCare} />
          {armCare.flags.length > 0 && (
            <Section title="Flags">
              {armCare.flags.map((flag) => (
                <FlagCard key={flag.id} flag={flag} />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}

function WorkloadCard({
  status: { sevenDayThrowReps, dailyThrowReps, remainingThrowReps, baselineReps },
}) {
  const color = remainingThrowReps === 0 ? 'danger' : 'throwing';

  return (
    <Card>
      <Row align="flex-end">
        <Stat
          variant="numberLarge"
          value={formatNumber(sevenDayThrowReps)}
          label={`${pluralizeNoun(sevenDayThrowReps, 'Throw')} in the last 7 days`}
          fill
        />
        <DailyThrowBars dailyReps={dailyThrowReps} color={color} />
      </Row>
      <ProgressBar
        fraction={sevenDayThrowReps / (sevenDayThrowReps + remainingThrowReps)}
        color={color}
      />
      <Row justify="space-between" wrap gap={4}>
        <Text variant="caption" color="textMuted">
          {remainingThrowReps > 0
            ? `${remainingThrowReps} more before a flag`
            : 'More throws raise a flag'}
        </Text>
        <Text variant="caption" color="textMuted">
          {baselineReps === null ? 'Building baseline' : `Usual week: ${Math.round(baselineReps)}`}
        </Text>
      </Row>
    </Card>
  );
}
