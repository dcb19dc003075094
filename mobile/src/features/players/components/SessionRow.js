import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { CategoryTile } from '../../drills/components/CategoryTile';
import { describeResults } from '../../sessions/metrics';

export function SessionRow({ session }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<CategoryTile category={session.category} />}
      title={session.drillName}
      subtitle={joinDetails(formatShortDate(session.localDate), describeResults(session))}
      onPress={() => navigation.push('SessionDetail', { sessionId: session.id })}
    />
  );
}
