import type {Resources} from '../en';

export const osm: Resources['osm'] = {
  title: 'OpenStreetMap',
  state: {
    unavailable: 'Niet beschikbaar',
    not_linked: 'Niet gekoppeld',
    linked: 'Gekoppeld',
    revoked: 'Opnieuw koppelen',
  },
  signIn: 'Aanmelden',
  completing: 'Je account wordt gekoppeld…',
  offline: 'Je bent offline. Maak verbinding om je koppeling te beheren.',
  unavailable: {
    title: 'Koppelen is niet beschikbaar',
    message:
      'Rolvia is momenteel niet verbonden met OpenStreetMap. Je metingen helpen hier nog altijd iedereen.',
  },
  start: {
    not_linked: {
      title: 'Meet één keer, help ook in andere apps',
      message:
        'OpenStreetMap is de vrije wereldkaart die veel toegankelijkheidsapps gebruiken.',
      action: 'Mijn account koppelen',
      hint: 'Opent je browser, waar je ook een account kunt maken.',
    },
    revoked: {
      title: 'Je koppeling werkt niet meer',
      message:
        'OpenStreetMap laat Rolvia niet meer bewerken als {{name}}. Je metingen zijn hier veilig.',
      action: 'Opnieuw koppelen',
      hint: 'Daarna kun je verzenden wat niet is aangekomen.',
    },
    failed: 'Je account is niet gekoppeld',
    denied: 'Je gaf Rolvia geen toegang, dus er is niets gedeeld.',
  },
  terms: {
    public: {
      title: 'Openbaar, onder je naam',
      message:
        'Iedereen kan je OpenStreetMap-naam zien, en waar en wanneer je hebt gemeten.',
    },
    permanent: {
      title: 'Voor altijd',
      message:
        'Je bewerkingen blijven daar, ook als je ontkoppelt of een meting in Rolvia verwijdert.',
    },
    optional: {
      title: 'Jij kiest wat je deelt',
      message:
        'Alleen metingen die je kiest, met de plaats als die nieuw is. Nooit foto’s, opmerkingen of je profiel.',
    },
  },
  linked: {
    title: 'Gekoppeld als {{name}}',
    message:
      'Zet bij het meten “Ook opslaan in OpenStreetMap” aan voor je opslaat.',
  },
  unsent: {
    title_one: '{{count, number}} eerdere meting',
    title_other: '{{count, number}} eerdere metingen',
    message: 'Nog niet op OpenStreetMap',
  },
  push: {
    action: 'Naar OpenStreetMap verzenden',
    title_one: '{{count, number}} meting verzenden?',
    title_other: '{{count, number}} metingen verzenden?',
    message_one:
      'Ze wordt een openbare OpenStreetMap-bewerking van {{name}} en blijft daar voor altijd.',
    message_other:
      'Ze worden openbare OpenStreetMap-bewerkingen van {{name}} en blijven daar voor altijd.',
    confirm: 'Verzenden',
    queued_one: '{{count, number}} meting wordt verzonden',
    queued_other: '{{count, number}} metingen worden verzonden',
    queuedHint: 'Je ziet de voortgang in Mijn bijdragen.',
  },
  unlink: {
    action: 'Account ontkoppelen',
    title: 'OpenStreetMap ontkoppelen?',
    message:
      'Rolvia verzendt je metingen niet meer, ook niet die nog wachten. Wat al op OpenStreetMap staat, blijft daar.',
    confirm: 'Ontkoppelen',
    done: 'OpenStreetMap ontkoppeld',
  },
  prompt: {
    not_linked: {
      title: 'OpenStreetMap koppelen',
      message: 'Help ook wie andere apps gebruikt',
    },
    revoked: {
      title: 'OpenStreetMap opnieuw koppelen',
      message: 'Je koppeling werkt niet meer',
    },
  },
  field: {
    title: 'Ook opslaan in OpenStreetMap',
    hint: 'Openbaar en blijvend, als {{name}}',
    edit: 'Je wijzigingen kunnen ook naar OpenStreetMap gaan, openbaar, als {{name}}.',
  },
  sync: {
    state: {
      not_requested: 'Alleen op Rolvia. OpenStreetMap was niet gekoppeld.',
      declined: 'Je hebt dit alleen in Rolvia opgeslagen.',
      excluded: 'Blijft op Rolvia',
      pending: 'Onderweg naar OpenStreetMap',
      failed: 'Niet verzonden naar OpenStreetMap',
    },
    reason: {
      category_unsupported:
        'Metingen van dit soort plaats kunnen we niet aan OpenStreetMap toevoegen.',
      position_not_surveyed:
        'Een nieuwe plaats gaat alleen naar OpenStreetMap als je ze zelf ter plaatse hebt toegevoegd, zonder de speld te verplaatsen.',
      place_inactive: 'Deze plaats is gesloten of verborgen op de kaart.',
      superseded: 'Een nieuwere meting heeft deze vervangen.',
      measurement_removed: 'Een moderator heeft deze meting verwijderd.',
      rate_limited: 'OpenStreetMap vroeg ons om even te wachten.',
      osm_unavailable: 'We konden OpenStreetMap niet bereiken.',
      link_revoked: 'Je koppeling werkt niet meer.',
      account_restricted:
        'Je OpenStreetMap-account kan niet bewerken. Meld je aan op hun website om te zien waarom.',
      place_changed: 'Deze plaats is verplaatst of gewijzigd op OpenStreetMap.',
      newer_value_in_osm:
        'OpenStreetMap heeft misschien een nieuwere waarde, dus we lieten die staan.',
      possible_duplicate:
        'OpenStreetMap heeft deze plaats misschien al, dus we voegden ze niet dubbel toe.',
      element_deleted: 'Deze plaats is van OpenStreetMap verwijderd.',
      element_not_found: 'We vonden deze plaats niet op OpenStreetMap.',
      rejected: 'OpenStreetMap heeft deze bewerking niet aanvaard.',
    },
    retryLabel: 'Opnieuw naar OpenStreetMap verzenden: {{name}}',
    linkAgain: 'Opnieuw koppelen',
    linkAgainLabel: 'Opnieuw koppelen om te verzenden: {{name}}',
  },
};
