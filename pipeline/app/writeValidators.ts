import path from 'node:path';
import Ajv from 'ajv';
import generateStandaloneCode from 'ajv/dist/standalone';
import { FamilyExportSchema } from '../../types/exportSchema';
import { GameSchema } from '../../types/gameSchema';
import { PackIndexSchema, PackSchema } from '../../types/packSchema';
import { APP_BUILD_DIRECTORY } from '../paths';
import { writeFileIfChanged } from '../writeOutput';

const VALIDATORS = [
  { name: 'validatePack', schema: PackSchema, type: "import('../../types/pack').Pack" },
  { name: 'validatePackIndex', schema: PackIndexSchema, type: "import('../../types/pack').PackIndexEntry[]" },
  { name: 'validateGame', schema: GameSchema, type: "import('../../types/games').Game" },
  { name: 'validateFamilyExport', schema: FamilyExportSchema, type: "import('../../types/backup').FamilyExport" },
];

/** Compiles the schemas to plain JavaScript, so that neither Ajv nor TypeBox ships in the app. */
export function writeValidators(): void {
  const ajv = new Ajv({ code: { source: true, esm: true } });
  for (const { name, schema } of VALIDATORS) ajv.addSchema(schema, name);

  const code = generateStandaloneCode(ajv, Object.fromEntries(VALIDATORS.map(({ name }) => [name, name])));
  const declarations = VALIDATORS.map(
    ({ name, type }) => `export const ${name}: import('ajv').ValidateFunction<${type}>;\n`,
  );
  writeFileIfChanged(path.join(APP_BUILD_DIRECTORY, 'validators.js'), code);
  writeFileIfChanged(path.join(APP_BUILD_DIRECTORY, 'validators.d.ts'), declarations.join(''));
}
