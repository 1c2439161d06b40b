import type {Resources} from '../en';

export const auth: Resources['auth'] = {
  email: {
    label: 'Adresse e-mail',
    invalid: 'Saisissez une adresse e-mail, comme nom@example.com.',
  },
  password: {
    label: 'Mot de passe',
    show: 'Afficher le mot de passe',
    hide: 'Masquer le mot de passe',
    hint: 'Au moins {{minLength}} caractères. Quelques mots font l’affaire.',
    missing: 'Saisissez votre mot de passe.',
    tooShort: 'Utilisez au moins {{minLength}} caractères.',
    tooLong: 'Utilisez au plus {{maxLength}} caractères.',
  },
  signIn: {
    title: 'Connexion',
    reasons: {
      account:
        'Connectez-vous pour mesurer des lieux et aider d’autres personnes à y entrer.',
      addPhotos:
        'Connectez-vous pour ajouter des photos : les autres sauront à quoi s’attendre.',
      addPlace: 'Connectez-vous pour ajouter un lieu à la carte.',
      contributions: 'Connectez-vous pour voir et modifier vos contributions.',
      measure: 'Connectez-vous pour partager vos mesures avec tout le monde.',
      osmLink: 'Connectez-vous pour associer votre compte OpenStreetMap.',
      report: 'Connectez-vous pour nous dire ce qui ne va pas.',
    },
    forgotPassword: 'Mot de passe oublié ?',
    submit: 'Se connecter',
    usePasskey: 'Utiliser une clé d’accès',
    newUser: 'Vous découvrez Rolvia ?',
    createAccount: 'Créer un compte',
    done: 'Connexion réussie',
  },
  signUp: {
    title: 'Créez votre compte',
    introduction:
      'Votre adresse e-mail n’apparaît jamais avec ce que vous ajoutez à la carte.',
    license:
      'Les lieux et les mesures que vous ajoutez sont publiés sous l’Open Database License (ODbL) : tout le monde peut les utiliser.',
    readLicense: 'Lire l’ODbL',
    submit: 'Créer le compte',
    done: 'Votre compte est prêt',
  },
  reset: {
    emailTitle: 'Mot de passe oublié ?',
    emailIntroduction:
      'Saisissez l’adresse de votre compte. Nous vous enverrons un code pour choisir un nouveau mot de passe.',
    sendCode: 'Envoyer le code',
    codeTitle: 'Consultez vos e-mails',
    codeIntroduction:
      'Si un compte existe pour {{email}}, un code est en route. Il est valable 15 minutes.',
    code: 'Code à {{digitCount}} chiffres',
    codeInvalid: 'Saisissez les {{digitCount}} chiffres de l’e-mail.',
    resendCode: 'Envoyer un nouveau code',
    codeResent: 'Un nouveau code est en route',
    codeResentHint: 'Utilisez le plus récent. Il est peut-être dans vos spams.',
    newPassword: 'Nouveau mot de passe',
    consequences:
      'Un nouveau mot de passe vous déconnecte de vos autres appareils et supprime vos clés d’accès.',
    submit: 'Enregistrer et se connecter',
    done: 'Votre mot de passe est modifié',
  },
  errors: {
    email_taken: 'Cette adresse a déjà un compte. Connectez-vous.',
    invalid_credentials:
      'Cette adresse e-mail et ce mot de passe ne correspondent pas.',
    invalid_passkey: 'Impossible de vérifier cette clé d’accès. Réessayez.',
    invalid_reset_code:
      'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    passkey_exists: 'Ce téléphone a déjà une clé d’accès pour votre compte.',
    passkeys_unavailable:
      'Les clés d’accès sont indisponibles pour le moment. Utilisez votre mot de passe.',
    unknown_passkey:
      'Cette clé d’accès n’appartient plus à aucun compte. Utilisez votre mot de passe.',
  },
  noPasskey:
    'Ce téléphone n’a pas de clé d’accès pour Rolvia. Connectez-vous avec votre mot de passe, puis ajoutez-en une dans Compte.',
  rateLimited_one: 'Trop de tentatives. Réessayez dans {{count}} minute.',
  rateLimited_other: 'Trop de tentatives. Réessayez dans {{count}} minutes.',
};
