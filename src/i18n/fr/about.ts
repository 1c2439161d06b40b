import type {Resources} from '../en';

export const about: Resources['about'] = {
  title: 'À propos',
  appName: 'Rolvia',
  tagline:
    'Portes, marches, toilettes et places de parking en centimètres, comparées à vos propres dimensions.',
  data: {
    title: 'D’où viennent les données',
    explanation:
      'Les lieux et les rues viennent d’OpenStreetMap et des personnes qui utilisent Rolvia. Tout peut changer : appelez avant une visite importante.',
    attribution: '© OpenStreetMap et ses contributeurs',
    license: 'Open Database License (ODbL)',
  },
  privacy: {
    title: 'Votre vie privée',
    profile: {
      title: 'Vos dimensions vous appartiennent',
      message:
        'Elles restent sur ce téléphone, et ne vont dans un compte qu’à votre demande. Un itinéraire utilise votre largeur et votre hauteur de marche, sans que nous les conservions.',
    },
    location: {
      title: 'Aucun historique de position',
      message:
        'Nous utilisons votre position pour afficher ce qui est proche, sans la conserver. Apple ou Google dessine la carte et voit la zone que vous consultez.',
    },
    tracking: {
      title: 'Ni publicité ni mesure d’audience',
      message:
        'Si l’app plante, Firebase Crashlytics reçoit un rapport technique, sans votre profil ni votre position.',
    },
  },
  licenses: {
    title: 'Licences',
    link: 'Licences open source',
    linkHint: 'La police, les icônes et les bibliothèques de cette app',
    noText: 'Publié sous cette licence : {{license}}.',
  },
};
