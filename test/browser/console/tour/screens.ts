import type { Page } from '@playwright/test';
import logins from '../../../../dev/logins.json' with { type: 'json' };
import { chooseFiles, fileOf, fill, rows } from '../support';
import { foundEmptyOrganisation, holdWorkOnPhone } from '../support/arrivals';
import type { Screen, Step } from './walk';

export const PHONE = { width: 320, height: 640 };

const type =
  (typed: Record<string, string>): Step =>
  (page) =>
    fill(page, typed);
const check =
  (label: string): Step =>
  (page) =>
    page.getByLabel(label, { exact: true }).first().check();
const choose =
  (button: string, name: string, ...lines: string[]): Step =>
  (page) =>
    chooseFiles(page, button, fileOf(name, lines.join('\n')));
const firstRow: Step = (page) => rows(page).getByRole('link').first().click();

const signIn =
  ({ email, password }: typeof logins.admin) =>
  async (page: Page) => {
    await fill(page, { Correo: email, Contraseña: password });
    await page.keyboard.press('Enter');
    await page.getByRole('navigation').waitFor();
  };
const [admin, supervisor] = [logins.admin, logins.supervisor].map(signIn);
const founder: Step = async (page, server) => signIn(await foundEmptyOrganisation(server))(page);

/** Every page and dialog of the console, in Spanish. Each walk starts signed out. */
export const walks: Record<string, Screen[]> = {
  'getting in': [
    [
      'Correo o contraseña incorrectos',
      type({ Correo: logins.admin.email, Contraseña: 'otra' }),
      'Iniciar sesión',
    ],
    ['Traducción automática', /^Idioma/],
    ['Restablezca su contraseña', '¿Olvidó su contraseña?'],
    ['Mire su correo', 'Enviar el enlace'],
    ['0 de 4', '/', founder],
    ['Cree primero un proyecto', 'Panel'],
    ['Aún no hay plantillas', 'Plantillas'],
    ['Aún no hay proyectos', 'Proyectos'],
    ['Este dato es obligatorio', 'Nuevo proyecto', 'Crear proyecto'],
    ['Cerrar sesión', /Ada Fenwick/],
    ['Tamaño del texto', /Ada Fenwick/, 'Preferencias'],
    ['Resumen diario', /Ada Fenwick/, 'Ajustes de correo'],
    ['Desde la obra', (page) => page.setViewportSize(PHONE), 'Menú'],
    ['No hay nada en esta dirección', '/records/mistyped'],
    [
      'El servidor no responde',
      (page) => page.route('**/admin/defects', (route) => route.fulfill({ status: 502 })),
      'Defectos',
    ],
    ['Se cargará en cuanto vuelva', (page) => page.context().setOffline(true), 'Vencido'],
    ['Recargue esta página', 'Auditoría'],
  ],

  reports: [
    ['Actividad por semana', supervisor],
    ['Inspecciones programadas', 'Disponibilidad'],
    ['Estado de los equipos para Excel', 'Exportar'],
    ['Día a día', 'Hired high-tip skip loader'],
    ['Se da por resuelto', 'Poner en servicio'],
    ['Las cifras son horas y minutos', 'Hojas de horas', 'Semana anterior'],
    ['Para trabajo que nunca se marcó', 'Añadir un turno'],
    ['Corregir', 'Tomasz Nowak'],
    ['Anular el turno', /^Corregir el turno/],
    ['Marcaciones y charlas', 'Cotejos'],
    ['Archivos originales', 'Paquete de auditoría'],
    ['Envíe esta huella', 'Descargar el paquete'],
    ['Esta página es para administradores', '/people'],
  ],

  'records and defects': [
    ['Día de trabajo', supervisor, '/records?search=excavation'],
    ['Últimos 7 días', 'Fecha'],
    ['Revisión de equipo', 'Tipo'],
    ['Sin resultados', '/records?search=nada&kind=briefing,daywork&failed=true'],
    ['Asistentes', '/records?kind=briefing&status=approved', firstRow],
    ['h de mano de obra', '/records?kind=daywork&status=returned', firstRow],
    ['Punto crítico', '/records?search=barriers+haul', firstRow],
    ['Mostrar flechas y círculos', 'Foto 1 de 1'],
    ['Personas en obra', '/records?kind=diary&status=submitted&search=Okafor', firstRow],
    ['¿Aprobar este registro?', 'Aprobar'],
    ['Este dato es obligatorio', 'Devolver', 'Devolver registro'],
    [
      'Una versión posterior',
      '/records?search=scaffold+east&status=approved',
      (page) => rows(page).getByRole('link').last().click(),
      'Ver esta versión',
    ],
    ['Responsable', '/defects'],
    ['Cronología', /^Hairline crack/],
    ['Asignar este defecto', 'Asignar'],
    ['Este dato es obligatorio', 'Comentar', 'Añadir comentario'],
    ['lo cerró', '/defects?status=closed', firstRow],
    ['¿Qué sigue mal?', 'Reabrir'],
  ],

  'people, projects and phones': [
    ['Amir Rahman', (_page, server) => holdWorkOnPhone(server), admin, 'Personas'],
    ['Como supervisor, puede', 'Invitar a alguien', check('Supervisor')],
    ['¿Descartar los cambios?'],
    [
      'Enlace para Inés Ortega',
      type({ 'Nombre completo': 'Inés Ortega', Correo: 'ines@harbourline.example' }),
      check('Se lo entrego yo'),
      'Invitar',
    ],
    ['Invitar de nuevo a', 'Listo', 'Acciones para Inés Ortega', 'Invitar de nuevo'],
    ['Pixel 8', 'Tomasz Nowak'],
    ['Editar Tomasz Nowak', 'Editar'],
    ['Añadir a Tomasz Nowak', 'Añadir a proyectos'],
    ['¿Restablecer la contraseña', /^Acciones para/, 'Restablecer contraseña'],
    ['¿Desactivar a', /^Acciones para/, 'Desactivar cuenta'],
    ['¿Exportar los datos de', 'Exportar datos'],
    ['Queda fuera', 'Personas', 'Craig Doyle', 'Anonimizar'],
    ['Para alguien sin cuenta', 'Personas', 'Anonimizar a un visitante'],
    [
      'este nombre',
      'Anonimizar a un visitante',
      type({ 'Nombre completo': 'Dennis Achebe' }),
      'Buscar registros',
    ],
    ['Qué necesita el archivo', '/people/import'],
    [
      'Qué está mal',
      choose(
        'Elegir un archivo',
        'crew.csv',
        'Name,Email,Project',
        'Ana Gil,ana@harbourline.example,HL-214',
        'Luis Paz,luis,HL-214',
      ),
    ],
    ['1 persona añadida', 'Añadir 1 persona'],
    ['Zona horaria', 'Proyectos'],
    ['En este proyecto', 'Calico Wharf'],
    ['Añadir miembros a', 'Añadir miembros'],
    ['¿Archivar Calico Wharf?', 'Archivar'],
    ['¿Quitar a Tomasz Nowak', /^Quitar a Tomasz/],
    ['Requiere su decisión', /^Quitar a Tomasz/, 'Quitar del proyecto', 'Dispositivos'],
    ['Solo se puede borrar', firstRow],
    ['¿Incorporar 1 elemento?', 'Incorporar'],
    ['¿Borrar 2 elementos?', 'Borrar'],
    ['¿Cerrar la sesión del teléfono', 'Cerrar esa sesión'],
  ],

  templates: [
    ['Scaffold inspection', admin, 'Plantillas'],
    ['Su tipo no se puede cambiar', 'Nueva plantilla'],
    ['Mínimo admitido', 'Scaffold inspection', /Number of lifts/],
    ['Preguntar solo si', 'Opciones', 'Título de sección', 'Indicaciones', 'Condición', 'Publicar'],
    ['Ya no se pregunta', 'Eliminar pregunta', /Number of lifts/, 'Eliminar pregunta', 'Publicar'],
    ['¿Descartar los cambios sin publicar?', /^Acciones para/, 'Descartar borrador'],
    ['La copia empieza', /^Acciones para/, 'Duplicar'],
    ['¿Retirar', /^Acciones para/, 'Retirar'],
    ['Ahora en los teléfonos', 'Versiones'],
    ['tal como se publicó', 'Versiones', /^Versión 1/],
    ['¿Usar la versión 1', 'Usar como borrador'],
    ['Es una inducción', 'Plantillas', 'People and plant'],
    [
      '1 plantilla marcada',
      '/templates/library',
      (page) => page.getByRole('checkbox').first().check(),
    ],
    ['Añadir como', 'Añadir 1 plantilla'],
    ['Antes de usarla', '/templates/library/ladder'],
    ['Pegue una lista', '/templates/import'],
    [
      'Lo que no se pudo importar',
      choose(
        'Elegir un archivo',
        'list.csv',
        'Question,Type,Owner',
        'Is the ladder tied?,barcode,Ana',
        'Wind speed,number,Luis',
      ),
    ],
  ],

  'assets, documents and administration': [
    ['Última revisión', admin, 'Equipos'],
    ['Último día del certificado', 'Añadir equipo'],
    ['Añadido a', 'Hired high-tip skip loader'],
    ['Trasladar a', 'Trasladar'],
    ['¿Dar de baja', 'Dar de baja'],
    ['HD-114', '/assets/labels'],
    ['Importar equipos', '/assets/import'],
    ['Plantillas, por proyecto', 'Programación'],
    ['Días entre revisiones', /^Fijar la programación/],
    ['Site plan.pdf', 'Documentos', 'Drawings'],
    ['Todo su contenido se mueve', 'Acciones para Drainage', 'Renombrar o mover'],
    ['Sus versiones se mueven', 'Acciones para Site plan.pdf', 'Renombrar o mover'],
    ['Versión 2', 'Acciones para Site plan.pdf', 'Versiones'],
    ['¿Retirar', 'Acciones para Site plan.pdf', 'Retirar'],
    ['Sustituye a la versión 2', 'Subir archivos', choose('Elegir archivos', 'Site plan.pdf', 'C')],
    ['Huella', 'Descartar cambios', '/audit?topic=document,serviceReturn'],
    ['¿Para qué herramienta es?', 'Claves de API', 'Nueva clave'],
    [
      'La clave de Nómina',
      'Nueva clave',
      type({ '¿Para qué herramienta es?': 'Nómina' }),
      'Crear clave',
    ],
    ['Cómo usar una clave', 'Listo'],
    ['¿Revocar la clave', 'Revocar Nómina'],
    ['Módulos', 'Organización'],
    ['¿Quitar el logotipo?', 'Quitar'],
    ['¿Desactivar Jornada?', (page) => page.getByRole('switch', { name: 'Jornada' }).click()],
    ['Su sesión terminó', (page) => page.context().clearCookies(), 'Guardar'],
  ],
};
