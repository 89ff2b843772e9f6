import type { en } from './en';

export const es: typeof en = {
  lists: {
    // Not S alone, which beside N may be south.
    yes: 'sí, afirmativo',
    no: 'no, negativo',
    na: 'no aplica, no aplicable, no procede, no corresponde',
    on: 's, verdadero, obligatorio, obligatoria, requerido, requerida, crítico, crítica',
    off: 'falso, opcional, no obligatorio, no obligatoria',
    nothing: 'ninguno, ninguna, nunca, nada',
    failing: `no conforme, nc, no cumple, incumple, mal, malo, mala, deficiente, defectuoso,
      defectuosa, dañado, dañada, inseguro, insegura, insatisfactorio, inaceptable, incorrecto,
      no apto, no apta, rechazado, rechazada, falla, fallo, no usar`,
    particulars: `proyecto, obra, contrato, cliente, empresa, contratista, inspector, supervisor,
      responsable, operador, cargo, clima, marca, modelo, referencia`,
  },

  types: {
    yesNo: 'sí/no, sí o no, s/n, sí/no/na, s/n/na, booleano',
    tickBox: 'casilla, casilla de verificación',
    text: 'texto, texto libre, texto corto, texto largo, respuesta corta, párrafo, comentario',
    number: 'número, numérico, numérica, entero, lectura, cantidad',
    choice:
      'opción, opciones, opción única, selección, selección única, lista, desplegable, lista desplegable',
    choices: 'opción múltiple, selección múltiple, varias opciones, casillas',
    date: 'fecha',
    moment: 'fecha y hora, fecha/hora',
    photo: 'foto, fotos, fotografía, imagen',
    signature: 'firma',
    location: 'ubicación, posición, coordenadas',
  },

  headers: {
    question: `pregunta, preguntas, texto de la pregunta, punto de control, puntos de control,
      punto de inspección, puntos de inspección, punto a revisar, puntos a revisar, punto a verificar,
      puntos a verificar, aspecto a verificar, aspectos a verificar, aspectos a evaluar,
      elemento a revisar, elementos a revisar, comprobación, verificación, requisito, criterio,
      concepto, aspecto, elemento, punto, actividad, tarea, descripción`,
    number: 'número, punto, referencia, código',
    section: 'sección, apartado, categoría, grupo, tema, área',
    type: 'tipo, tipo de respuesta, tipo de pregunta, tipo de campo',
    options: 'opciones, opciones de respuesta, respuestas, alternativas, valores',
    required: 'obligatorio, obligatoria, requerido, requerida',
    guidance: 'indicaciones, guía, ayuda, instrucciones, qué revisar, descripción',
    failOn: 'no conforme si, no conforme con, falla si, falla con, respuestas no conformes',
    critical: 'crítico, crítica, punto crítico',
    min: 'mínimo, valor mínimo',
    max: 'máximo, valor máximo',
    passMin: 'mínimo conforme, conforme desde, mínimo aceptable',
    passMax: 'máximo conforme, conforme hasta, máximo aceptable',
    weight: 'peso, ponderación, puntuación, puntaje, puntos',
    condition: 'mostrar si, solo si, preguntar si, aplica si, depende de, condición',
    skip: `sí, s, sí/no, s/n, sí/no/na, no aplica, cumple, no cumple, conforme, no conforme, nc, bien,
      mal, bueno, malo, resultado, estado, comentario, comentarios, observación, observaciones,
      acción, iniciales`,
  },

  wordings: {
    closed: /^(esta|estan|es|son|hay|existen?|tienen?|se)\b/,
    amount: /^cuant[oa]s?\b|^cantidad de [^?]*$|^(numero|n\.?[º°]) de \S+s$/,
    // Only its question mark tells "¿Qué se hizo?" from "Que no haya fugas".
    open: /^((a|con|de|en|para|por) )?(que|cual(es)?|a?donde|cuando|quien(es)?|como)\b[^¿]*\?$|^(por favor,? )?(describa|describir|explique|explicar|especifique|especificar|indique|por que)\b(?! si )/,
    question: /\?$/,
    // "Firma visible" and "Fecha de revisión vigente" are items to tick.
    signature: /^firmas?( (de la|del?) \S+( de \S+)?)?$|^firmado( por)?$|^nombre y firma\b/,
    moment: /^fecha ?(y|\/) ?hora\b/,
    date: /^fecha( (de la|del?) (ultim[oa] |proxim[oa] )?\S+)?$/,
    photo: /^(foto|fotografia)s?($| del? )|^(tom(e|ar)|anad(a|ir)|adjunt(e|ar)) (una )?foto/,
    location: /^(ubicacion gps|posicion gps|coordenadas( gps)?)$/,
    reading: /^(lectura( del? \S+)?|horometro|kilometraje|cantidad)$/,
    name: /^(nombre|direccion|numero|n\.?[º°])( (de la|del?) \S+| completo| y apellidos?)?$|^(comentarios?|notas|observaciones|detalles)( \S+)?$/,
    detail:
      /^(lugar|ubicacion|descripcion|hora|(acciones|medidas)( tomadas| correctivas)?|\S+[ai]d[oa] por)$/,

    // "¿Hay fugas?" and "¿La escalera presenta grietas?", but not "No hay fugas" or "¿Se avisa si hay fugas?"
    fault:
      /^(?!.*\b(no|si|sin|que|cuando|donde)\b)(.*\b(hay|existen?|presentan?|tienen?|se (observa|ve|aprecia|detecta)n?) |(?=algun|senales|signos|indicios))(algun[ao]?s? )?((senal(es)?|signos?|indicios?) de )?(fuga|dano|defecto|grieta|fisura|fall[ao]|averia|desgaste|corrosion|oxido|obstruccion|derrame|problema)(e?s)?([?,]|$| (de|en|por|bajo|[ouy]|visibles?|evidentes?)\b)/s,
    proviso: /^(si|en caso) /,
    heading: /^(seccion|parte|apartado) (\d+|[a-z])\b/,
  },

  parts: {
    followUp:
      /^(?:si (?:(?:la respuesta )?es |respond(?:e|i[oó]) |marc[aoó] )?|en caso (?:de )?)["“«]?(\p{L}+)["”»]?(?: ?[,:–-] ?| (?=¿))(.+)/iu,
    // S/N is also a serial number, so it counts only after a question.
    answersToRing:
      /\(?\b(s[ií]|(?<=\? ?\(?)s|cumple|conforme|bueno)[ /,]{1,3}(n|no|no cumple|no conforme|malo)(?:[ /,]{1,3}(n\/?a|no aplica))?\)?$/i,
  },
};
