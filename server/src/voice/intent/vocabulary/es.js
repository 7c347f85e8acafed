const room = '(salas?( de (reuniones|juntas))?|salon)';
const meeting = '(reunion|reserva|reservacion|junta|sesion)';

export default {
  bookNow: `reserv(a|ar|e|o|amos)(me|nos)?(la)?, (aparta|bloquea|ocupa)r?,
    (necesito|necesitamos|quiero|queremos|tomo|tomar|qued(o|amos) con) (la|esta) ${room},
    (hacer|haz|haga) una reserva(cion)?`,
  checkIn: `check ?in, registr(a|ar|e)(me|nos)?, (hacer|haz) el registro, fichar,
    (confirm|registr)(a|ar|e|o) ((mi|la|nuestra) )?(asistencia|llegada|entrada|presencia|${meeting}),
    (estoy|estamos) aqui, (he|hemos) llegado, llegue, llegamos,
    (empezar|iniciar?|ven(go|imos) a) la reunion`,
  extend: `extender(la)?, extiend[ae](la)?, (amplia|alarga|prolonga)r?(la)?, amplie,
    mas (de )?tiempo`,
  end: `(termina|finaliza|acaba)(r|mos)?( reserva)?, termine, finalice, liberar?, libere,
    (he|hemos|(la )?reunion ha) (terminado|acabado), (fin de|se acabo|se termino) la reunion,
    (cierra|cerrar) la reunion`,
  findRoom: `(busca|buscar|busco|buscamos|encuentra|encontrar|necesito|necesitamos)(me|nos)?( una)?(?= ${room}),
    otras?(?= ${room}), (que )?${room} (estan? |hay )?(libres?|disponibles?|vacias?)`,
  more: 'mas, otr[ao]s?, adicionales, extra, anad(e|ir), agregar?',
  for: 'por, durante',
  and: 'y',
  units: {
    1: 'minutos?, min',
    15: 'cuartos? de hora',
    30: 'media hora',
    60: 'horas?, h',
    90: 'hora y media',
  },
  filler: `por favor, porfa, gracias, hola, oye, ok, vale, bueno, si, eh, sidelight, yo, me,
    nos, el, la, esta, una?, unos, alguna, mi, nuestra, puedes?, puedo, podemos, podrias?,
    quiero, queremos, quisiera, gustaria, necesito, necesitamos, hacer, haz, da(me|nos),
    busc(o|ar?)(me|nos)?, encuentra(me|nos)?, encontrar, (muestra(me)?|mostrar|ver)( las)?,
    (donde )?hay, donde esta, para, de, solo, ya, ahora, mismo, aqui, poco,
    (los )?proxim(a|os), cerca, mas cercana, actual, ${room}, reunion, junta, sesion,
    (en |a )?(la|mi|esta|nuestra) ${meeting}`,
  lookalikes: `la (una|1), proxima (${meeting}|sala), (la|esta) sala esta (libre|disponible),
    hay (una |alguna )?reserva`,
  numbers: {
    small: `uno? dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
      quince dieciseis diecisiete dieciocho diecinueve`,
    tens: 'veint[ei] treinta cuarenta cincuenta sesenta setenta ochenta noventa',
    join: (ten, unit) => `${ten}( y )?${unit}`,
  },
};
