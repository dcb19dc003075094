import { IconTile } from '../../../components/Icon';
import { LinkRow } from '../../../components/LinkRow';
import { useToday } from '../../../utils/clock';
import { formatRelativeDay } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/format';
import { describeWeeklyThrows, findRestEndDate } from '../armStatus';
import { useArmCareQuery } from '../queries';

export function ArmCareRow({ playerId }) {
  const today = useToday();
  const { data: armCare } = useArmCareQuery(playerId);
  const flagCount = armCare?.flags.filter(({ acknowledged }) => !acknowledged).length ?? 0;
  const restEndDate = armCare && findRestEndDate(armCare, today);

  return (
    <LinkRow
      leading={<IconTile name="arm-flex" color={flagCount > 0 ? 'danger' : 'armCare'} />}
      title="Arm care"
      subtitle={
        armCare &&
        joinDetails(
          flagCount > 0 && formatCount(flagCount, 'flag'),
          describeWeeklyThrows(armCare.sevenDayThrowReps),
          restEndDate && `no pitching until ${formatRelativeDay(restEndDate, today)}`,
        )
      }
      subtitleColor={flagCount > 0 ? 'danger' : undefined}
      routeName="ArmCare"
      params={{ playerId }}
    />
  );
}
