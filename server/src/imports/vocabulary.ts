import { roleSchema, searchable, type Language, type Role } from '@toeboard/domain';
import type { importFields, ImportField, ImportSubject } from '@toeboard/domain/admin';

// A file need not be in its reader's language, so all are tried on every file.

/** The headers that suggest each field, likeliest first, and the names of the roles. */
type Vocabulary = { project: string; roles: Record<Role, string> } & {
  [S in ImportSubject]: Record<Exclude<(typeof importFields)[S][number], 'project'>, string>;
};

const vocabularies: Record<Language, Vocabulary> = {
  en: {
    project: `project code, project number, project, project name, job code, job number,
      contract number, site code, site, site name`,
    people: {
      name: 'full name, name, employee name, display name, operative name, operative, employee, person',
      firstName: 'first name, first names, forename, forenames, given name, first, name',
      lastName: 'last name, surname, family name, last',
      secondLastName: 'second last name, second surname',
      email: 'work email, email, email address, work email address, mail',
      role: 'toeboard role, role, access level',
    },
    assets: {
      tag: `asset tag, tag, tag number, asset number, asset id, asset code, plant number, plant id,
        fleet number, equipment number, equipment id, unit number, barcode, serial number, id`,
      name: 'asset name, name, equipment name, item name, description, asset, equipment, item, model',
      type: 'asset type, type, plant type, equipment type, asset category, category, class',
    },
    roles: { worker: 'worker', supervisor: 'supervisor' },
  },
  es: {
    project: `código del proyecto, número de proyecto, proyecto, nombre del proyecto, código de obra,
      número de obra, número de contrato, obra, nombre de la obra, centro de trabajo`,
    people: {
      name: `nombre completo, nombre y apellidos, nombres y apellidos, nombre y apellido,
        apellidos y nombre, apellidos y nombres, nombre, nombre del trabajador, nombre del empleado,
        trabajador, empleado, operario, persona`,
      firstName: 'nombres, nombre de pila, primer nombre, nombre',
      lastName: 'apellidos, apellido, primer apellido, apellido paterno, apellido 1',
      secondLastName: 'segundo apellido, apellido materno, apellido 2',
      email: 'correo de trabajo, correo, correo electrónico, dirección de correo, correo-e',
      role: 'rol en toeboard, rol, nivel de acceso',
    },
    assets: {
      tag: `etiqueta del equipo, etiqueta, código del equipo, número de equipo, número de inventario,
        número económico, número interno, código, matrícula, placa, código de barras, número de serie`,
      name: 'nombre del equipo, nombre, descripción, denominación, equipo, máquina, modelo',
      type: 'tipo de equipo, tipo, tipo de máquina, categoría, clase, familia',
    },
    roles: { worker: 'trabajador, trabajadora', supervisor: 'supervisor, supervisora' },
  },
};

/** Each language's likeliest come first, so "Etiqueta" beats a column of row numbers headed "ID". */
const phrasesOf = (pick: (vocabulary: Vocabulary) => string | undefined) =>
  Object.values(vocabularies)
    .flatMap((each) => [...(pick(each)?.split(/,\s*/).entries() ?? [])])
    .sort(([a], [b]) => a - b)
    .map(([, phrase]) => phrase);

export const headersFor = (subject: ImportSubject, field: ImportField) =>
  phrasesOf((each) => {
    const lists: Partial<Record<ImportField, string>> = { ...each[subject], project: each.project };
    return lists[field];
  });

const roleKey = (text: string) => searchable(text.normalize('NFKC')).replace(/\.$/, '');

const ROLES = new Map(
  roleSchema.options.flatMap((role) =>
    phrasesOf(({ roles }) => roles[role]).map((name) => [roleKey(name), role] as const),
  ),
);

export const roleNamed = (text: string) => ROLES.get(roleKey(text));
