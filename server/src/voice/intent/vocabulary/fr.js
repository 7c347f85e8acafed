const room = '(salles?( de reunion)?|pieces?)';
const meeting = '(reunion|reservation|seance|creneau)';

export default {
  bookNow: `reserv(e|er|ez|ons), bloque[rz]?,
    (prends?|prendre|prenons|besoin de|veux|voudrais) (la|cette) ${room},
    (faire|fais|faites) une reservation`,
  checkIn: `check ?in, enregistre[rz]?, enregistrement, pointer,
    (confirme|valide|signale)[rz]? (ma|mon|notre|la|l) (presence|arrivee|${meeting}),
    (je suis|nous sommes|on est) (bien |tous )?(la|ici|arrivee?s?|presente?s?),
    (commence|demarre)[rz]? la reunion`,
  extend: `prolong(e|er|ez|eons|ation), rallonge[rz]?, etend(s|re|ez), plus de temps,
    plus longtemps`,
  end: `termin(e|er|ez|ons), (mets|mettre|mettez) fin( a)?, fin de (la )?reunion, finir,
    (arrete|cloture)[rz]? (la|cette) reunion, libere[rz]?,
    (j ai|nous avons|on a|reunion est|c est) (finie?|terminee?)`,
  findRoom: `(trouve|cherche|recherche)[rz]? ((moi|nous) )?une(?= ${room}),
    autres?(?= ${room}), (quelles? )?${room} (est |sont |de )?(libres?|disponibles?),
    (?<=(besoin d|faut) )une(?= ${room})`,
  more: 'encore, de plus(?! de), supplementaires?, r?ajoute[rz]?',
  units: {
    1: 'minutes?, min, mn',
    15: 'quarts? d heure',
    30: 'demie? heure',
    60: 'heures?, h',
    90: 'heure et demie',
  },
  filler: `s il (te|vous) plait, svp, merci, bonjour, salut, ok, oui, bon, alors, euh,
    sidelight, je, j ai, nous, nous avons, on, on a, me, m, moi, tu, vous, le, la, l, les, ce,
    cette, une?, ma, mon, notre, des?, d, est ce qu(e)?, peux, peut, puis, pouvez, pouvons,
    pourrais, pourriez, veux, voulons, voudrais, voudrions, j aimerais, souhaite, besoin,
    (il )?((me|nous) )?faut, il (me|nous), fai(s|re|tes), donnez?, trouve[rz]?, cherche[rz]?,
    montre[rz]?, affiche[rz]?, y a t il, il y a, ou est, ou (puis je )?trouver, pour, pendant,
    durant, et, environ, juste, maintenant, tout de suite, ici, peu, prochaines?,
    la plus proche, a proximite, en cours, ${room}, (a la )?${meeting}`,
  lookalikes: `(une|cette|ma|notre) reserve, prochaine (${meeting}|salle),
    (la|cette) salle est (libre|disponible)`,
  numbers: {
    small: `une? deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze
      quinze seize dix.sept dix.huit dix.neuf`,
    tens: 'vingt trente quarante cinquante soixante',
    join: (ten, unit) => `${ten} (et )?${unit}`,
  },
};
