import type {Resources} from '../en';

export const account: Resources['account'] = {
  title: 'Account',
  roles: {
    contributor: 'Bijdrager',
    moderator: 'Moderator',
  },
  signedOut: {
    title: 'Aanmelden of account maken',
    hint: 'Om plaatsen te meten en foto’s toe te voegen',
  },
  expired: {
    title: 'Opnieuw aanmelden',
    hint: '{{email}} is afgemeld op deze telefoon',
    unsent_one: '{{count}} bijdrage wacht op verzending',
    unsent_other: '{{count}} bijdragen wachten op verzending',
  },
  suspended: {
    title: 'Je account is geschorst',
    message:
      'Je kunt voorlopig niet bijdragen. Je kunt wel je gegevens exporteren of je account verwijderen.',
  },
  profileSync: {
    title: 'Mijn profiel in mijn account opslaan',
    hint: 'Slaat je maten op en hoe je je verplaatst, om ze op een nieuwe telefoon terug te zetten.',
    confirmTitle: 'Zijn dit je maten?',
    confirmMessage:
      'Controleer ze eerst. Elke telefoon waarop je je aanmeldt, gebruikt ze.',
    confirm: 'Bevestigen',
    enabled: 'Je profiel staat in je account',
    disabled: 'Je profiel is uit je account verwijderd',
    disabledHint: 'Het blijft op deze telefoon.',
    restored: 'Profiel teruggezet uit je account',
    restoredValues:
      'Breedte {{chairWidthCm}} cm, hoogste drempel {{maxStepCm}} cm',
    undo: 'Herstellen',
    loadFailed: 'Je accountinstellingen zijn niet geladen',
  },
  passkeys: {
    title: 'Passkeys',
    hint: 'Meld je aan met je vingerafdruk, gezicht of schermvergrendeling.',
    unsupported: 'Deze telefoon kan geen passkeys maken.',
    add: 'Passkey toevoegen',
    added: 'Passkey toegevoegd',
    createdAt: 'Toegevoegd {{date}}',
    lastUsedAt: 'Laatst gebruikt {{date}}',
    neverUsed: 'Nog niet gebruikt',
    removeLabel: 'Passkey verwijderen: {{name}}',
    removeTitle: 'Deze passkey verwijderen?',
    removeMessage:
      'Je kunt je er niet meer mee aanmelden. Je wachtwoord blijft werken.',
    remove: 'Verwijderen',
    removed: 'Passkey verwijderd',
    loadFailed: 'Je passkeys zijn niet geladen',
  },
  dataExport: {
    title: 'Mijn gegevens exporteren',
    hint: 'Je account en bijdragen in één bestand',
    pending: 'Je bestand wordt klaargezet…',
    failed: 'Je gegevens zijn niet geëxporteerd',
  },
  signOut: {
    title: 'Afmelden',
    confirmTitle: 'Afmelden?',
    confirmMessage_one:
      '{{count}} bijdrage is niet verzonden. Ze blijft op deze telefoon tot je je weer aanmeldt met dit account.',
    confirmMessage_other:
      '{{count}} bijdragen zijn niet verzonden. Ze blijven op deze telefoon tot je je weer aanmeldt met dit account.',
    allSent: 'Alles is nu verzonden.',
    confirm: 'Nu afmelden',
    done: 'Je bent afgemeld',
  },
  deletion: {
    title: 'Mijn account verwijderen',
    confirmTitle: 'Je account verwijderen?',
    confirmMessage:
      'Je account, passkeys, foto’s en meldingen worden definitief verwijderd. Je plaatsen en metingen blijven anoniem op de kaart.',
    unsent_one: 'Ook {{count}} niet-verzonden bijdrage wordt verwijderd.',
    unsent_other: 'Ook {{count}} niet-verzonden bijdragen worden verwijderd.',
    confirm: 'Account verwijderen',
    done: 'Je account is verwijderd',
  },
};
