import { useState } from 'react';

import { CATEGORIES, CATEGORY_OPTIONS } from './categories';

export function useDrillFilter() {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState('all');

  return {
    searchText,
    setSearchText,
    category,
    setCategory,
    isActive: searchText !== '',
    apply: (drills) => filterDrills(drills, { searchText, category }),
  };
}

/** Matches every word, in any order, ignoring case, accents and punctuation. */
function filterDrills(drills, { searchText, category }) {
  const words = searchText.split(/\s+/).map(normalizeSearchText);

  return drills.filter((drill) => {
    const text = normalizeSearchText(drill.name + CATEGORIES[drill.category].label);
    return ['all', drill.category].includes(category) && words.every((word) => text.includes(word));
  });
}

/** Returns list rows, the first of which carries the title of its section. */
export function toDrillRows(sectionTitle, drills) {
  return drills.map((drill, index) => ({
    id: drill.id,
    drill,
    sectionTitle: index === 0 ? sectionTitle : null,
  }));
}

export function groupDrillsByCategory(drills) {
  return CATEGORY_OPTIONS.flatMap(({ value, label }) =>
    toDrillRows(label, sortTeamDrillsFirst(drills.filter((drill) => drill.category === value))),
  );
}

function sortTeamDrillsFirst(drills) {
  return [...drills.filter((drill) => drill.teamId), ...drills.filter((drill) => !drill.teamId)];
}

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s,.'’-]/g, '');
}
