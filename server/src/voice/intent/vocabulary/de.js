const room = '(besprechungs|konferenz|meeting ?)?(raume?|zimmer)';
const meeting = '(meeting|besprechung|termin|sitzung|buchung|reservierung)';

export default {
  bookNow: `buch(e|en)?, reservier(e|en)?, beleg(e|en), block(e|en|iere|ieren),
    (nehmen?|brauchen?|hatten? gerne?) (den|diesen) ${room}, neue buchung`,
  checkIn: `ein ?checken, check(e|en)? ((mich|uns|bitte|jetzt) )*ein, check ?in, anmelden,
    melde? (mich|uns) (bitte )?an, (bin|sind) (jetzt |alle )?(da|hier),
    (${meeting}|anwesenheit) bestatigen, bestatige (die|meine?n?|unsere?n?) ${meeting},
    ${meeting} (starten|beginnen)`,
  extend: 'verlanger(e|n|ung)?, langer, mehr zeit, uberziehen?',
  end: `beenden?, frei ?geben, (gib|geben?) (sie )?(den|diesen) raum (bitte |wieder )?frei,
    (bin|sind) (jetzt |hier |schon )?fertig, ${meeting} ist (vorbei|zu ende|beendet),
    auschecken`,
  findRoom: `(frei|ander|verfugbar)e[nrs]?(?= (\\w+ )?${room}), ${room} (finden|suchen), raumsuche,
    (finde?|suchen?|such|brauchen?) ((mir|uns|bitte) )*(einen|ein) ${room},
    welche[rs]? ${room} (ist|sind) (gerade |jetzt |noch )*(frei|verfugbar),
    ist (noch |irgendwo |gerade )*ein (anderer )?${room} frei, was ist (gerade |noch )*frei`,
  more: 'noch, mehr, weiteren?, zusatzlich(en?)?, dranhangen, hinzufugen',
  for: 'fur',
  and: 'und',
  units: {
    1: 'minuten?, min',
    15: 'viertel ?stunden?',
    30: 'halben? stunde',
    45: 'dreiviertel ?stunde',
    60: 'stunden?, std',
    90: '(anderthalb|eineinhalb) stunden',
  },
  filler: `bitte, danke, hallo, hey, ok, okay, ja, also, ahm?, sidelight, ich, wir, mir, mich,
    uns, du, sie, ihn, es, der, die, das, den, diese[nrs]?, ein(e|en)?, nen?(?= (halbe|viertel|dreiviertel|stunde|raum)), mein(e|en)?,
    unser(e|en)?, kann(st)?, konnen, konnte(n|st)?, mochten?, will, wollen, wurden?, muss,
    mussen, gerne?, brauchen?, mach(e|en)?, gib, (wo )?gibt es, wo (ist|finde ich), finden?,
    such(e|en)?, zeig(e|en)?, anzeigen, um, zu[mr], etwa, mal, jetzt, sofort, hier,
    kurz, schnell, einfach, etwas, lang, vorzeitig, wieder, dauert, nachste[nr]?, in der nahe,
    (aktuelle|laufende)[ns]?, ${room}, ${meeting}`,
  lookalikes: `(ein|das|mein|unser|dieses) buch, die buchen?, nachste[nr]? ${meeting}`,
  numbers: {
    small: `ein zwei drei vier funf sechs sieben acht neun zehn elf zwolf dreizehn vierzehn
      funfzehn sechzehn siebzehn achtzehn neunzehn`,
    tens: 'zwanzig dreissig vierzig funfzig sechzig siebzig achtzig neunzig',
    join: (ten, unit) => `${unit} ?und ?${ten}`,
  },
};
