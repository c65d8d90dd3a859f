/** Model-translated, with the app's glossary. */
export const fr = {
  signInMail: {
    subject: '{{code}} est votre code Habit Tracker Crews',
    text: `Saisissez ce code dans Habit Tracker Crews pour vous connecter\u00a0:

{{code}}

Il est à usage unique et valable {{minutes}} minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.
`,
  },
  push: {
    nudge: '{{name}} vous envoie un coup de pouce. Il est encore temps aujourd’hui : {{habit}}.',
    photo: '{{name}} a publié une photo.',
  },
  getApp: {
    title: 'Chaque petit pas compte',
    text: 'Tenez vos habitudes avec un objectif pour les bons jours et un minimum pour les jours sans, en solo ou avec quelques proches.',
    appStore: 'Télécharger dans l’App Store',
    googlePlay: 'Disponible sur Google Play',
    open: 'J’ai déjà l’app',
  },
  printedRing: {
    title: 'Votre anneau, sur votre téléphone',
    text: 'Une fois l’app installée, le code d’un anneau imprimé ouvre les habitudes du jour. Aucun compte n’est nécessaire.',
  },
  invite: {
    title: 'Rejoignez {{crew}}',
    from: '{{name}} vous invite dans une équipe',
    habit: 'Leur habitude : {{habit}}',
    typeCode: 'Première visite ? Installez l’app, ouvrez Équipes et saisissez ce code.',
    crewFull: 'Cette équipe est complète.',
    challengeOver: 'Le défi de cette équipe est terminé.',
  },
  inviteUnknown: {
    title: 'Cette invitation ne fonctionne pas',
    text: 'Elle a peut-être été remplacée, ou le lien est incomplet. Demandez-en une nouvelle à la personne qui vous l’a envoyée.',
  },
  inviteLimited: {
    title: 'Trop de tentatives',
    text: 'De nombreux codes d’invitation incorrects sont venus de votre réseau. Réessayez dans une heure.',
  },
  privacy: {
    title: 'Confidentialité',
    text: 'Vos habitudes restent sur votre téléphone. Nous n’affichons aucune publicité et ne vendons aucune donnée.',
    sections: `En solo
Vous n’avez pas besoin de compte. Vos habitudes, saisies, notes et données de santé sont conservées sur votre téléphone, et nous ne les recevons jamais.

Avec un compte
Pour les équipes, il faut un compte. Nous conservons votre e-mail, l’identifiant qu’Apple ou Google vous attribue, votre pseudo, votre couleur, votre langue et votre fuseau horaire, ainsi que le jeton qui nous permet d’envoyer des notifications à votre téléphone.
Si vous avez acheté Pro, nous conservons la référence de cet achat fournie par la boutique, et lui demandons s’il est toujours valable. Nous ne voyons jamais votre moyen de paiement.

Dans une équipe
Votre équipe voit votre pseudo, votre fuseau horaire, vos jours pour la seule habitude que vous partagez, ainsi que vos photos, commentaires et réactions. Toute personne qui a votre invitation voit votre pseudo, ainsi que le nom, l’habitude et la taille de l’équipe. Pour les données de santé, seul le résultat du jour est envoyé, jamais le chiffre.
Quand vous quittez une équipe, vos jours, photos et commentaires y sont supprimés.

Photos
La localisation d’une photo et ses autres informations cachées sont retirées. Au bout de {{photoDays}} jours, elle est supprimée, avec ses commentaires et ses réactions.

Signalements et blocages
Quand un élément est signalé, l’admin de l’équipe et nous-mêmes pouvons le consulter. Le nom de la personne qui l’a signalé n’est pas communiqué à l’admin. Les signalements sont conservés {{reportDays}} jours. Une personne que vous bloquez n’en est pas informée.

Statistiques d’utilisation et rapports d’erreur
L’app envoie le décompte des écrans et des fonctions utilisés, et l’endroit de son code où une erreur s’est produite. Ces données ne contiennent ni compte, ni identifiant d’appareil, ni nom d’habitude, ni rien de ce que vous avez écrit, et sont conservées {{usageDays}} jours. Une seule option dans Réglages suffit à les désactiver.

Qui d’autre intervient
Apple ou Google assure votre connexion, encaisse les paiements et achemine les notifications, qui mentionnent votre équipe, son habitude et la personne qui a écrit. Nos prestataires d’hébergement et d’e-mail ne traitent les données que pour notre compte.

Vos choix
Dans Réglages, vous pouvez exporter vos données dans un seul fichier et supprimer votre compte. Écrivez-nous pour obtenir une copie ou une rectification des données que nous détenons.`,
  },
  terms: {
    title: 'Conditions d’utilisation',
    text: 'Ce que vous acceptez en utilisant Habit Tracker Crews.',
    sections: `Respectez votre équipe
Nous ne tolérons aucun abus. Ne publiez aucun contenu illégal, sexuel, violent, haineux ou relevant du harcèlement, aucun spam, ni rien que vous n’ayez pas le droit de partager.
Pour avoir un compte, vous devez avoir au moins 13 ans, ou davantage si votre pays l’exige.

Signalements
Vous pouvez signaler toute photo, tout commentaire ou tout membre, et bloquer n’importe qui. L’admin d’une équipe décide de la suite à donner à ses signalements, et nous les examinons aussi, sous 24 heures. Nous retirons ce qui enfreint ces conditions et pouvons fermer le compte en cause.

Ce que vous publiez vous appartient
Vous nous autorisez à le stocker, à le montrer à votre équipe et à le consulter en cas de signalement.

Pro
L’App Store ou Google Play vous facture et gère les remboursements. Un abonnement se renouvelle jusqu’à ce que vous le résiliiez dans la boutique, puis court jusqu’à la fin de la période payée. Quand Pro prend fin, rien de ce que vous avez créé n’est supprimé.

Ce que nous pouvons promettre
L’app ne donne aucun avis médical. Nous veillons au bon fonctionnement des équipes, sans pouvoir le garantir en permanence. Vos habitudes sont conservées sur votre téléphone\u00a0: pensez à le sauvegarder ou à les exporter. Rien ici ne limite les droits que la loi vous accorde.

Partir
Vous pouvez supprimer votre compte à tout moment dans Réglages.`,
  },
  deleteAccount: {
    title: 'Supprimer votre compte',
    text: 'Vous pouvez supprimer votre compte d’équipe à tout moment, avec ou sans l’app.',
    sections: `Dans l’app
Ouvrez Réglages, choisissez «\u00a0Supprimer le compte d’équipe\u00a0» et confirmez. L’effet est immédiat.

Sans l’app
Écrivez à l’adresse ci-dessous depuis l’e-mail avec lequel vous vous connectez, et demandez-nous de supprimer votre compte.

Ce qui est supprimé
Votre profil, ainsi que vos jours, photos, commentaires et réactions dans toutes les équipes. Une équipe que vous avez créée continue, confiée à son membre le plus ancien. Vos signalements sont conservés {{reportDays}} jours au plus, sans rien qui vous identifie.

Ce qui reste à vous
Les habitudes sur votre téléphone restent intactes. Un abonnement se poursuit tant que vous ne l’avez pas résilié dans l’App Store ou sur Google Play.`,
  },
  contact: { title: 'Contact', text: 'Ce service est exploité par {{operator}}.' },
};
