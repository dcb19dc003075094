import { View } from 'react-native';

import { IconTile } from '../../../components/Icon';
import { CATEGORIES } from '../categories';

export function CategoryTile({ category, size }) {
  const { icon, color, label } = CATEGORIES[category];

  return (
    <View accessible role="img" aria-label={label}>
      <IconTile name={icon} color={color} size={size} />
    </View>
  );
}
