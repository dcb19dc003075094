import { useNavigation } from '@react-navigation/native';

import { ListRow } from './ListRow';

/** A row that opens another screen. */
export function LinkRow({ routeName, params, ...rowProps }) {
  const navigation = useNavigation();

  return <ListRow onPress={() => navigation.navigate(routeName, params)} {...rowProps} />;
}
