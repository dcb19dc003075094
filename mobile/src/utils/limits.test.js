import openApi from '../../../server/openapi.json';
import { LIMITS } from './limits';

const SESSION_SCHEMAS = ['NewSession', 'SessionChanges'];
const MEMBER_SCHEMAS = ['ImportRow', 'InviteAcceptance', 'MembershipChanges', 'NewPlayer'];
const listFields = (schemas, property) => schemas.map((schema) => `${schema}.${property}`);

const FIELDS_BY_LIMIT = {
  reps: [
    ...listFields(SESSION_SCHEMAS, 'reps'),
    'NewDrill.defaultReps',
    'PlanItemSettings.targetReps',
  ],
  exitVeloMph: listFields(SESSION_SCHEMAS, 'exitVeloMph'),
  throwVeloMph: listFields(SESSION_SCHEMAS, 'throwVeloMph'),
  distanceFt: listFields(SESSION_SCHEMAS, 'distanceFt'),
  repTimeSec: listFields(SESSION_SCHEMAS, 'repTimeSec'),
  jerseyNumber: listFields(MEMBER_SCHEMAS, 'jerseyNumber'),
  rosterSize: ['NewAccessRequest.rosterSize'],
  goalReps: ['GoalSettings.targetReps'],
  nameLength: [
    ...listFields(MEMBER_SCHEMAS, 'displayName'),
    ...listFields(['NewAccessRequest', 'NewDrill', 'PlanSettings', 'TeamSettings'], 'name'),
    'NewEquipment.label',
  ],
  notesLength: [...listFields(SESSION_SCHEMAS, 'notes'), 'NewDrill.description'],
  passwordLength: ['NewPassword.password'],
  planItemCount: ['PlanSettings.items'],
};

describe.each(Object.keys(LIMITS))('LIMITS.%s', (limitName) => {
  test.each(FIELDS_BY_LIMIT[limitName])('equals the bounds of %s', (field) => {
    const [schemaName, propertyName] = field.split('.');
    const property = openApi.components.schemas[schemaName].properties[propertyName];

    expect(LIMITS[limitName]).toEqual({
      min: property.minimum ?? property.minLength ?? property.minItems,
      max: property.maximum ?? property.maxLength ?? property.maxItems,
    });
  });
});
