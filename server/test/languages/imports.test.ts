import { describe, expect, test } from 'vitest';
import { office, pluck } from '../admin/support';
import { serverForFile } from '../support';
import { read, sketch } from '../template-imports/support';
import { speaking } from './support';

const server = await serverForFile();
const { ada } = await office(server);

describe('people and assets', () => {
  const rowsOf = async (subject, body) =>
    (await ada.call('previewImport', { params: { subject }, body })).rows;

  test.each([
    'Nombre;Correo electrónico;Rol;Obra\nAna Peña Ruiz',
    'NOMBRE;APELLIDOS;CORREO ELECTRONICO;ROL;PROYECTO\nAna;Peña Ruiz',
    'Apellido paterno;Apellido materno;Nombre(s);E-mail;Rol;Nombre de la obra\nPeña;Ruiz;Ana',
  ])('%j names one person', async (start) => {
    expect(
      pluck(await rowsOf('people', `${start};ana@obra.example;Supervisora;Mill Street`), 'values'),
    ).toEqual([
      {
        name: 'Ana Peña Ruiz',
        email: 'ana@obra.example',
        role: 'supervisor',
        project: 'Mill Street',
      },
    ]);
  });

  test.each([
    ['Nombre', 'name'],
    ['Nombre de pila', 'firstName'],
  ])('with no surname that is known, “%s” is the %s', async (header, use) => {
    const upload = { params: { subject: 'people' }, body: `${header},Correo\nAna,a@b.es` };
    expect(pluck((await ada.call('previewImport', upload)).columns, 'use')).toEqual([use, 'email']);
  });

  test('a trade is no role, and a Spanish Excel’s error is no name', async () => {
    const rows = await rowsOf(
      'people',
      'Nombre,Correo,Rol\nA,a@b.es,TRABAJADOR\nB,b@b.es,Capataz\n#N/D,c@b.es,\n#¡REF!,d@b.es,',
    );
    expect(rows.map(({ values, problems }) => problems[0]?.code ?? values.role)).toEqual([
      'worker',
      'unknown_role',
      'spoilt_value',
      'spoilt_value',
    ]);
  });

  test.each(['Etiqueta', 'Nº de equipo', 'N.° equipo', 'No. económico', 'Núm. de inventario'])(
    '“%s” is an asset’s tag, before a row’s ID',
    async (header) => {
      const file = `ID;${header};Descripción;Tipo de equipo;Obra\n1;EX-1;Miniexcavadora;Excavadora;Mill Street`;
      expect(pluck(await rowsOf('assets', file), 'values')).toEqual([
        { tag: 'EX-1', name: 'Miniexcavadora', type: 'Excavadora', project: 'Mill Street' },
      ]);
    },
  );

  test('a broken file is explained in the admin’s language', async () => {
    const upload = { params: { subject: 'people' }, body: 'Nombre,Correo\n"Ana,a@b.es' };
    expect((await speaking(server, ada, 'es').send('previewImport', upload)).json()).toEqual({
      code: 'import_unreadable',
      message: 'No se puede leer la fila 2. Compruebe que sus comillas van en pares.',
    });
  });
});

describe('templates', () => {
  const paste = (text) => read(text, { pasted: true });

  test('a Spanish list gets its sections, types and follow-ups', async () => {
    const list = await paste(`Revisión de torre
      Obra: ______ Fecha: ______
      1.- Acceso
      1.1 ¿Está sujeta la escalera? Sí / No / No aplica
      Si no, ¿por qué?
      1.2 ¿Cierra la puerta? (S/N)
      2.- Plataforma
      2.1 Firma visible en la etiqueta
      2.2 Que no haya huecos
      2.3 ¿Cuántos niveles tiene?
      2.4 Viento [número]
      2.5 Suelo [Seco / Mojado / Helado]
      2.6 Ruedas Cumple / No cumple
      Fotos
      Observaciones
      Firma del inspector: ..........`);
    expect(list.title).toBe('Revisión de torre');
    expect(sketch(list)).toEqual([
      'Obra: text',
      'Fecha: date',
      '[Acceso] ¿Está sujeta la escalera?: yesNoNa*',
      'Si no, ¿por qué?: text',
      '¿Cierra la puerta?: yesNoNa*',
      '[Plataforma] Firma visible en la etiqueta: yesNoNa*',
      'Que no haya huecos: yesNoNa*',
      '¿Cuántos niveles tiene?: number',
      'Viento: number',
      'Suelo: choice*',
      'Ruedas: choice*',
      'Fotos: photo',
      'Observaciones: text',
      'Firma del inspector: signature',
    ]);
    expect(list.fields[3].showIf).toEqual({
      key: list.fields[2].key,
      test: 'oneOf',
      options: ['no'],
    });
    expect(list.fields[10].failOn).toEqual(['No cumple']);
  });

  test.each([
    ['¿Hay fugas de aceite?', 'yes'],
    ['¿La escalera presenta grietas o golpes?', 'yes'],
    ['¿Se observan señales de corrosión?', 'yes'],
    ['¿Algún daño visible?', 'yes'],
    ['No hay fugas', 'no'],
    ['¿Está libre de fugas?', 'no'],
    ['¿Se avisa si hay fugas?', 'no'],
    ['¿Hay kit para derrames?', 'no'],
    ['¿Hay señales de peligro en la entrada?', 'no'],
  ])('“%s” fails on %s', async (label, answer) => {
    expect((await paste(label)).fields[0].failOn).toEqual([answer]);
  });

  test('S is not taken for Sí in an English list', async () => {
    expect((await paste('Engine S/N\nFace [N / S]')).fields).toMatchObject([
      { label: 'Engine S/N' },
      { type: 'choice', failOn: [] },
    ]);
  });

  test('a Spanish checklist’s columns are known, and those left for ticks are passed over', async () => {
    const { fields, lost } = await read(
      [
        'Nº;Sección;Pregunta;Tipo;Opciones;Obligatorio;No conforme si;Crítico;Máximo;Indicaciones;Ene;Miércoles',
        '1;Cabina;Frenos;;S/N;SI;No;VERDADERO;;Sin carga;Sí;Cumple',
        '2;;Luces;Selección;Bien, Dañadas;no;danadas;;;;;',
        '3;;Presión;Numérico;;S;;;2,5;;;',
      ].join('\n'),
    );
    expect(lost).toEqual([]);
    expect(fields).toMatchObject([
      {
        section: 'Cabina',
        type: 'yesNoNa',
        required: true,
        failOn: ['no'],
        critical: true,
        guidance: 'Sin carga',
      },
      { type: 'choice', required: false, failOn: ['Dañadas'] },
      { type: 'number', required: true, max: 2.5 },
    ]);
  });

  test.each(['Enero;Febrero;Marzo', 'Ene.;Abr.;Dic.', 'Lun;Mar;Mié', 'Jan;Feb;March'])(
    'a row of “%s” is a header',
    async (names) => {
      const { fields } = await read(`Extintor;${names}\nPrecinto intacto;;;\nManguera sana;;;`);
      expect(pluck(fields, 'label')).toEqual(['Precinto intacto', 'Manguera sana']);
    },
  );

  test('what an import adds to an XLSForm, or says of it, is in the admin’s language', async () => {
    const start = 'type,name,label\nbegin_group,g,Zanja\ntext,a,Lugar';
    expect(sketch(await read(`${start}\nend_group\ntext,b,Notas`, {}, 'es'))).toEqual([
      '[Zanja] Lugar: text',
      '[Más preguntas] Notas: text',
    ]);
    const reply = await speaking(server, ada, 'es').send('previewTemplateImport', { body: start });
    expect(reply.json().message).toBe(
      'La fila 2 de la hoja survey abre un grupo que nunca se cierra.',
    );
  });
});
