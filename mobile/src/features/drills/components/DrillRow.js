import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/Section';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { joinDetails } from '../../../utils/format';
import { CategoryTile } from './CategoryTile';

export function DrillRow({
  ref,
  sectionTitle,
  drill,
  subtitle = describeDrill(drill),
  isSelected,
  accessory,
  onPress,
}) {
  const styles = useStyles();

  return (
    <Column ref={ref} gap={8}>
      {sectionTitle && <SectionHeader title={sectionTitle} />}
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Column fill>
          <ListRow
            leading={<CategoryTile category={drill.category} />}
            title={drill.name}
            subtitle={subtitle}
            aria-selected={isSelected}
            trailing={accessory ? null : undefined}
            onPress={onPress}
          />
        </Column>
        {accessory}
      </Card>
    </Column>
  );
}

function describeDrill({ teamId, shared, repUnit, video }) {
  if (!teamId) return `One rep is one ${repUnit}`;
  return joinDetails(shared ? 'Team drill' : 'Coaches only', video && 'With video');
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingHorizontal: 12,
    borderRadius: 16,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
