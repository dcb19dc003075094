import { DEMO_USERS } from './demoUsers.js';

// Name, jersey number, position, throwing hand, age in months, guardian, training rate, ability.
const ROWS = [
  [DEMO_USERS.player.displayName, 7, 'Shortstop', 'R', 172, 'Elena Alvarez', 1, 1],
  ['Jordan Pike', 22, 'Pitcher', 'R', 174, 'Renee Pike', 0.6, 0.9],
  ['Eli Nakamura', 3, 'Second base', 'R', 166, 'Ken Nakamura', 0.85, 0.6],
  ['Sam Okafor', 11, 'Center field', 'L', 170, 'Ada Okafor', 0.7, 0.8],
  ['Owen Brandt', 18, 'Right field', 'R', 169, 'Marcus Brandt', 0.6, 0.6],
  ['Luis Ferrer', 9, 'Pitcher', 'L', 171, 'Carmen Ferrer', 0.5, 0.7],
  ['Theo Marsh', 14, 'Left field', 'R', 163, 'Holly Marsh', 0.3, 0.3],
  ['Nico Alvarez', 2, 'Second base', 'R', 157, 'Elena Alvarez', 0.4, 0.1],
  ['Caleb Dunn', 27, 'Catcher', 'R', 173, 'Tom Dunn', 0.5, 0.7],
  ['Maya Lindqvist', 5, 'Third base', 'R', 168, 'Erik Lindqvist', 0.55, 0.6],
  ['Isaiah Brooks', 24, 'First base', 'L', 175, 'Monique Brooks', 0.45, 0.9],
  ['Arjun Mehta', 12, 'Pitcher', 'R', 165, 'Priya Mehta', 0.4, 0.4],
  ['Wyatt Kowalski', 33, 'Catcher', 'R', 162, 'Beth Kowalski', 0.3, 0.3],
  ['Andre Baptiste', 1, 'Center field', 'R', 167, 'Simone Baptiste', 0.4, 0.5],
  ['Cole Harmon', 16, 'Left field', 'R', 170, 'Greg Harmon', 0.3, 0.4],
];

/**
 * `key` is the lower-case first name. `trainingRate` is the probability of doing optional work,
 * and `ability`, from 0 to 1, shifts the player's metrics.
 */
export const PLAYERS = ROWS.map(
  ([
    displayName,
    jerseyNumber,
    position,
    throws,
    ageMonths,
    guardianName,
    trainingRate,
    ability,
  ]) => ({
    key: displayName.split(' ')[0].toLowerCase(),
    profile: { displayName, jerseyNumber, position, throws },
    ageMonths,
    guardianName,
    trainingRate,
    ability,
  }),
);

export const NO_EMAIL_PLAYER_KEY = 'nico';
export const REMOVED_PLAYER_KEY = 'cole';
