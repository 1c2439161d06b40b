import type {Resources} from '../en';

export const auth: Resources['auth'] = {
  email: {
    label: 'E-Mail-Adresse',
    invalid: 'Gib eine E-Mail-Adresse ein, etwa name@example.com.',
  },
  password: {
    label: 'Passwort',
    show: 'Passwort anzeigen',
    hide: 'Passwort ausblenden',
    hint: 'Mindestens {{minLength}} Zeichen. Ein paar Wörter eignen sich gut.',
    missing: 'Gib dein Passwort ein.',
    tooShort: 'Verwende mindestens {{minLength}} Zeichen.',
    tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
  },
  signIn: {
    title: 'Anmelden',
    reasons: {
      account: 'Melde dich an, um Orte zu messen und anderen hineinzuhelfen.',
      addPhotos:
        'Melde dich an, um Fotos hinzuzufügen. So wissen andere, was sie erwartet.',
      addPlace: 'Melde dich an, um einen neuen Ort auf die Karte zu setzen.',
      contributions: 'Melde dich an, um deine Beiträge zu sehen und zu ändern.',
      measure: 'Melde dich an, um deine Messungen mit allen zu teilen.',
      osmLink: 'Melde dich an, um dein OpenStreetMap-Konto zu verknüpfen.',
      report: 'Melde dich an, um uns zu sagen, was nicht stimmt.',
    },
    forgotPassword: 'Passwort vergessen?',
    submit: 'Anmelden',
    usePasskey: 'Passkey verwenden',
    newUser: 'Neu bei Rolvia?',
    createAccount: 'Konto erstellen',
    done: 'Du bist angemeldet',
  },
  signUp: {
    title: 'Erstelle dein Konto',
    introduction:
      'Deine E-Mail-Adresse wird nie bei deinen Beiträgen angezeigt.',
    license:
      'Deine Orte und Messungen werden unter der Open Database License (ODbL) veröffentlicht, damit alle sie nutzen können.',
    readLicense: 'ODbL lesen',
    submit: 'Konto erstellen',
    done: 'Dein Konto ist bereit',
  },
  reset: {
    emailTitle: 'Passwort vergessen?',
    emailIntroduction:
      'Gib die Adresse deines Kontos ein. Wir senden dir einen Code, mit dem du ein neues Passwort wählst.',
    sendCode: 'Code senden',
    codeTitle: 'Sieh in dein Postfach',
    codeIntroduction:
      'Wenn es zu {{email}} ein Konto gibt, ist ein Code unterwegs. Er ist 15 Minuten gültig.',
    code: '{{digitCount}}-stelliger Code',
    codeInvalid: 'Gib die {{digitCount}} Ziffern aus der E-Mail ein.',
    resendCode: 'Neuen Code senden',
    codeResent: 'Ein neuer Code ist unterwegs',
    codeResentHint: 'Verwende den neuesten. Sieh auch im Spam-Ordner nach.',
    newPassword: 'Neues Passwort',
    consequences:
      'Ein neues Passwort meldet dich auf deinen anderen Geräten ab und entfernt deine Passkeys.',
    submit: 'Speichern und anmelden',
    done: 'Dein Passwort ist geändert',
  },
  errors: {
    email_taken: 'Zu dieser Adresse gibt es schon ein Konto. Melde dich an.',
    invalid_credentials: 'E-Mail-Adresse und Passwort passen nicht zusammen.',
    invalid_passkey: 'Wir konnten den Passkey nicht prüfen. Versuch es erneut.',
    invalid_reset_code:
      'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    passkey_exists: 'Dieses Handy hat schon einen Passkey für dein Konto.',
    passkeys_unavailable:
      'Passkeys sind gerade nicht verfügbar. Verwende dein Passwort.',
    unknown_passkey:
      'Der Passkey gehört zu keinem Konto mehr. Verwende dein Passwort.',
  },
  noPasskey:
    'Dieses Handy hat keinen Passkey für Rolvia. Melde dich mit deinem Passwort an und füge unter Konto einen hinzu.',
  rateLimited_one: 'Zu viele Versuche. Versuch es in {{count}} Minute erneut.',
  rateLimited_other:
    'Zu viele Versuche. Versuch es in {{count}} Minuten erneut.',
};
