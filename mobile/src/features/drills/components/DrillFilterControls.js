import { ChipGroup } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { CATEGORY_OPTIONS } from '../categories';

const FILTER_OPTIONS = [{ value: 'all', label: 'All' }, ...CATEGORY_OPTIONS];

export function DrillFilterControls({ filter, onSearchFocus }) {
  return (
    <Column gap={6}>
      <SearchField
        label="Search drills"
        value={filter.searchText}
        onChangeText={filter.setSearchText}
        onFocus={onSearchFocus}
      />
      <ChipGroup
        options={FILTER_OPTIONS}
        value={filter.category}
        onChange={filter.setCategory}
        isScrollable
      />
    </Column>
  );
}

export function NoDrillsFound({ filter }) {
  function clearFilter() {
    filter.setSearchText('');
    filter.setCategory('all');
  }

  return (
    <EmptyState
      icon="magnify"
      title="No drills match"
      message="Try another word or category."
      action={{ title: 'Show all drills', variant: 'secondary', onPress: clearFilter }}
    />
  );
}
