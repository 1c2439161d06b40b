import type {Resources} from '../en';

export const auth: Resources['auth'] = {
  email: {
    label: 'E-mailadres',
    invalid: 'Vul een e-mailadres in, zoals naam@example.com.',
  },
  password: {
    label: 'Wachtwoord',
    show: 'Wachtwoord tonen',
    hide: 'Wachtwoord verbergen',
    hint: 'Minstens {{minLength}} tekens. Een paar woorden werken goed.',
    missing: 'Vul je wachtwoord in.',
    tooShort: 'Gebruik minstens {{minLength}} tekens.',
    tooLong: 'Gebruik hoogstens {{maxLength}} tekens.',
  },
  signIn: {
    title: 'Aanmelden',
    reasons: {
      account:
        'Meld je aan om plaatsen te meten en de volgende bezoeker binnen te helpen.',
      addPhotos:
        'Meld je aan om foto’s toe te voegen, zodat anderen weten wat ze mogen verwachten.',
      addPlace: 'Meld je aan om een nieuwe plaats op de kaart te zetten.',
      contributions: 'Meld je aan om je bijdragen te bekijken en te wijzigen.',
      measure: 'Meld je aan om je metingen met iedereen te delen.',
      osmLink: 'Meld je aan om je OpenStreetMap-account te koppelen.',
      report: 'Meld je aan om te zeggen wat er niet klopt.',
    },
    forgotPassword: 'Wachtwoord vergeten?',
    submit: 'Aanmelden',
    usePasskey: 'Passkey gebruiken',
    newUser: 'Nieuw bij Rolvia?',
    createAccount: 'Account maken',
    done: 'Je bent aangemeld',
  },
  signUp: {
    title: 'Maak je account',
    introduction:
      'Je e-mailadres staat nooit bij wat je aan de kaart toevoegt.',
    license:
      'De plaatsen en metingen die je toevoegt, worden gepubliceerd onder de Open Database License (ODbL), zodat iedereen ze kan gebruiken.',
    readLicense: 'De ODbL lezen',
    submit: 'Account maken',
    done: 'Je account is klaar',
  },
  reset: {
    emailTitle: 'Wachtwoord vergeten?',
    emailIntroduction:
      'Vul het adres van je account in. We sturen je een code om een nieuw wachtwoord te kiezen.',
    sendCode: 'Code verzenden',
    codeTitle: 'Kijk in je mailbox',
    codeIntroduction:
      'Als {{email}} een account heeft, is er een code onderweg. Die is 15 minuten geldig.',
    code: 'Code van {{digitCount}} cijfers',
    codeInvalid: 'Vul de {{digitCount}} cijfers uit de e-mail in.',
    resendCode: 'Nieuwe code verzenden',
    codeResent: 'Er is een nieuwe code onderweg',
    codeResentHint: 'Gebruik de nieuwste. Kijk ook bij je spam.',
    newPassword: 'Nieuw wachtwoord',
    consequences:
      'Een nieuw wachtwoord meldt je af op je andere toestellen en verwijdert je passkeys.',
    submit: 'Opslaan en aanmelden',
    done: 'Je wachtwoord is gewijzigd',
  },
  errors: {
    email_taken: 'Dit adres heeft al een account. Meld je aan.',
    invalid_credentials: 'Dat e-mailadres en wachtwoord horen niet bij elkaar.',
    invalid_passkey: 'We konden die passkey niet controleren. Probeer opnieuw.',
    invalid_reset_code:
      'Die code is fout of verlopen. Kijk ze na of vraag een nieuwe.',
    passkey_exists: 'Deze telefoon heeft al een passkey voor je account.',
    passkeys_unavailable:
      'Passkeys zijn nu niet beschikbaar. Gebruik je wachtwoord.',
    unknown_passkey:
      'Die passkey hoort niet meer bij een account. Gebruik je wachtwoord.',
  },
  noPasskey:
    'Deze telefoon heeft geen passkey voor Rolvia. Meld je aan met je wachtwoord en voeg er een toe onder Account.',
  rateLimited_one: 'Te veel pogingen. Probeer opnieuw over {{count}} minuut.',
  rateLimited_other:
    'Te veel pogingen. Probeer opnieuw over {{count}} minuten.',
};
