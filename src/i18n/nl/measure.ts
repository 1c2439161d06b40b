import type {Resources} from '../en';

export const measure: Resources['measure'] = {
  action: {
    measure: 'Meten',
    measureIt: 'Nu meten',
    edit: 'Antwoorden wijzigen',
    next: 'Volgende',
    previous: 'Vorige stap',
    save: 'Opslaan',
    saveMeasurement: 'Meting opslaan',
    saveChanges: 'Wijzigingen opslaan',
  },
  progress: {
    position: '{{position}} van {{total}}',
    label: 'Vraag {{position}} van {{total}}',
    review: 'Overzicht',
  },
  question: {
    door: {
      title: 'Hoe breed is de deur?',
      instruction:
        'Zet ze helemaal open. Meet de smalste opening, van de deur tot de deurstijl.',
      tip: 'Dubbele deur? Meet het deel dat normaal opengaat. Draaideur? Meet de deur ernaast.',
      label: 'Deurbreedte',
    },
    passage: {
      title: 'Hoe breed is de toegang?',
      instruction: 'Meet de smalste doorgang waar je door moet om er te komen.',
      tip: 'Aan alle kanten open? Vul {{max}} in.',
      label: 'Breedte doorgang',
    },
    obstacle: {
      title: 'Hoeveel ruimte blijft er over?',
      instruction:
        'Meet het smalste punt van de makkelijkste weg door of langs het obstakel.',
      tip: 'Meet bij verspringende hekken ook de ruimte ertussen.',
      label: 'Breedte doorgang',
    },
    step: {
      title: 'Hoe hoog is de drempel?',
      instruction:
        'Meet van het voetpad tot de vloer binnen, alle treden samen.',
      tip: 'Geen drempel? Vul 0 in. Hoger dan {{max}} cm? Vul {{max}} in.',
      label: 'Drempelhoogte',
    },
    highestStep: {
      title: 'Wat is de hoogste drempel?',
      instruction:
        'Meet de hoogste drempel of stoeprand die je niet kunt vermijden.',
      tip: 'Geen drempel? Vul 0 in. Hoger dan {{max}} cm? Vul {{max}} in.',
      label: 'Drempelhoogte',
    },
    ramp: {
      title: 'Is er een vast hellend vlak?',
      instruction:
        'Het telt als het er altijd ligt en de hele hoogte overbrugt.',
      tip: 'Een mobiel hellend vlak tonen we aan anderen, maar het maakt een hoge drempel niet toegankelijk.',
      label: 'Hellend vlak',
    },
    toilet: {
      title: 'Is er een aangepast toilet?',
      instruction:
        'Met steunbeugels, plaats voor een rolstoel ernaast en geen treden onderweg.',
      tip: 'Niet zelf gezien? Sla deze vraag over.',
      label: 'Aangepast toilet',
    },
    toiletDoor: {
      title: 'Hoe breed is de toiletdeur?',
      instruction:
        'Zet ze helemaal open. Meet de smalste opening, van de deur tot de deurstijl.',
      tip: 'Meerdere deuren onderweg? Meet de smalste.',
      label: 'Breedte toiletdeur',
    },
    bayWidth: {
      title: 'Hoe breed is het parkeervak?',
      instruction:
        'Meet van lijn tot lijn, met de gemarkeerde uitstapruimte erbij.',
      tip: 'Vul centimeters in: 3,5 m is 350. Let op het verkeer.',
      label: 'Breedte vak',
    },
    bayLength: {
      title: 'Hoe lang is het parkeervak?',
      instruction:
        'Meet van de voorste lijn of stoeprand tot de achterste lijn.',
      tip: 'Vul centimeters in: 6 m is 600. Let op het verkeer.',
      label: 'Lengte vak',
    },
  },
  illustration: {
    clearOpening: 'Vrije opening',
    narrowestGap: 'Smalste punt',
    totalRise: 'Totale hoogte',
    highestStep: 'Hoogste trede',
    wholeRise: 'Over de hele hoogte',
    grabRails: 'Steunbeugels',
    freeSpace: 'Vrije ruimte',
    width: 'Hele breedte',
    length: 'Hele lengte',
  },
  length: {
    widthError: 'Vul een breedte tussen {{min}} en {{max}} cm in.',
    heightError: 'Vul een hoogte tussen {{min}} en {{max}} cm in.',
    lengthError: 'Vul een lengte tussen {{min}} en {{max}} cm in.',
    rounded: 'Voor de zekerheid afgerond op {{value}} cm.',
  },
  known: {
    title: 'Eerder gemeten',
    confirm: 'Klopt nog',
  },
  review: {
    title: 'Nakijken en opslaan',
    editTitle: 'Bewerk je meting',
    instruction: 'Tik op een antwoord om het te wijzigen.',
    skipped: 'Overgeslagen',
    invalid: 'Kijk deze waarde na',
    empty: 'Beantwoord minstens één vraag om op te slaan.',
    noteOnly:
      'Een opmerking alleen kun je niet opslaan. Beantwoord minstens één vraag.',
    droppedTitle_one: 'Opslaan haalt deze waarde van de kaart',
    droppedTitle_other: 'Opslaan haalt deze waarden van de kaart',
    droppedMessage: 'Je meting vervangt de vorige. Bevestig wat moet blijven.',
  },
  note: {
    label: 'Opmerking over de ingang',
    placeholder: 'Bijvoorbeeld: zijdeur op de binnenkoer',
    hint: 'Optioneel en voor iedereen zichtbaar. {{length}} van {{max}} tekens.',
  },
  draftRestored: 'Wat je {{time}} invulde, staat er nog',
  draftRebased:
    'Iemand heeft deze plaats intussen gemeten, dus kijk dat deel opnieuw na',
  leave: {
    message:
      'Je antwoorden staan nog niet op de kaart. Je kunt ze op deze telefoon houden en later afwerken.',
    later: 'Later afwerken',
    stay: 'Verder meten',
  },
  success: {
    title: 'Meting opgeslagen',
    editTitle: 'Wijzigingen opgeslagen',
    thanks: 'Bedankt. Nu weten anderen meer over {{name}} voor ze vertrekken.',
    thanksUnnamed:
      'Bedankt. Nu weten anderen meer over deze plaats voor ze vertrekken.',
    published: 'Gepubliceerd voor iedereen',
    sending: 'Wordt verzonden',
    offline: 'Blijft op je telefoon tot je weer online bent',
    signInNeeded: 'Blijft op je telefoon tot je je opnieuw aanmeldt',
    failed: 'Niet verzonden. Probeer opnieuw in Mijn bijdragen.',
  },
};
