/** Model-translated, with the app's glossary. */
export const de = {
  signInMail: {
    subject: '{{code}} ist dein Code für Habit Tracker Crews',
    text: `Gib diesen Code in Habit Tracker Crews ein, um dich anzumelden:

{{code}}

Er gilt {{minutes}} Minuten und nur einmal. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.
`,
  },
  push: {
    nudge: '{{name}} hat dich angestupst. Heute ist noch Zeit für „{{habit}}“.',
    photo: '{{name}} hat ein Foto gepostet.',
  },

  getApp: {
    title: 'Jeder kleine Schritt zählt',
    text: 'Bleib an deinen Gewohnheiten dran: mit einem Ziel für gute Tage und einem Minimum für schwere, allein oder im kleinen Freundeskreis.',
    appStore: 'Laden im App Store',
    googlePlay: 'Jetzt bei Google Play',
    open: 'Ich habe die App schon',
  },
  printedRing: {
    title: 'Dein Ring auf deinem Handy',
    text: 'Ist die App installiert, öffnet der Code auf einem gedruckten Ring deine Gewohnheiten für heute. Ein Konto brauchst du nicht.',
  },
  invite: {
    title: 'Mach mit bei „{{crew}}“',
    from: '{{name}} hat dich in eine Crew eingeladen',
    habit: 'Gewohnheit der Crew: {{habit}}',
    typeCode: 'Neu hier? Hol dir die App, öffne „Crews“ und gib diesen Code ein.',
    crewFull: 'Diese Crew ist voll.',
    challengeOver: 'Die Challenge dieser Crew ist vorbei.',
  },
  inviteUnknown: {
    title: 'Diese Einladung funktioniert nicht',
    text: 'Vielleicht wurde sie ersetzt, oder ein Teil des Links fehlt. Lass dir eine neue schicken.',
  },
  inviteLimited: {
    title: 'Zu viele Versuche',
    text: 'Aus deinem Netzwerk kamen viele falsche Einladungscodes. Versuch es in einer Stunde noch einmal.',
  },

  privacy: {
    title: 'Datenschutz',
    text: 'Deine Gewohnheiten bleiben auf deinem Handy. Wir zeigen keine Werbung und verkaufen keine Daten.',
    sections: `Für dich allein
Du brauchst kein Konto. Deine Gewohnheiten, Einträge, Notizen und Gesundheitsdaten liegen auf deinem Handy. Wir erhalten sie nie.

Mit einem Konto
Für Crews brauchst du ein Konto. Wir speichern deine E-Mail-Adresse, die Kennung, die Apple oder Google dir gibt, deinen Anzeigenamen, deine Farbe, Sprache und Zeitzone sowie das Token, mit dem wir Mitteilungen an dein Handy senden.
Wenn du Pro gekauft hast, speichern wir die Referenz des Stores zu diesem Kauf und fragen dort nach, ob er noch gilt. Wie du bezahlt hast, sehen wir nie.

In einer Crew
Deine Crew sieht deinen Namen, deine Zeitzone, deine Tage bei der einen Gewohnheit, die du teilst, sowie deine Fotos, Kommentare und Reaktionen. Wer deine Einladung hat, sieht deinen Namen sowie Name, Gewohnheit und Größe der Crew. Aus Gesundheitsdaten wird nur das Ergebnis eines Tages gesendet, nie die Zahl.
Wenn du eine Crew verlässt, werden deine Tage, Fotos und Kommentare darin gelöscht.

Fotos
Der Standort und andere versteckte Angaben eines Fotos werden entfernt. Nach {{photoDays}} Tagen wird es samt Kommentaren und Reaktionen gelöscht.

Melden und Blockieren
Wird etwas gemeldet, können die Crew-Leitung und wir es ansehen. Die Crew-Leitung erfährt nicht, von wem die Meldung kommt. Meldungen werden {{reportDays}} Tage gespeichert. Wenn du jemanden blockierst, wird die Person nicht benachrichtigt.

Nutzungszahlen und Absturzberichte
Die App sendet, wie oft Ansichten und Funktionen genutzt werden und an welcher Stelle ihres Codes ein Fehler auftrat. Diese Daten enthalten kein Konto, keine Gerätekennung, keine Namen von Gewohnheiten und nichts, was du eingegeben hast. Sie werden {{usageDays}} Tage gespeichert. Ein Schalter unter „Einstellungen“ stellt sie ab.

Wer noch beteiligt ist
Apple oder Google meldet dich an, wickelt Zahlungen ab und stellt Mitteilungen zu. Diese nennen deine Crew, ihre Gewohnheit und die Person, von der sie kommen. Unsere Hosting- und E-Mail-Anbieter verarbeiten Daten nur in unserem Auftrag.

Deine Möglichkeiten
Unter „Einstellungen“ kannst du deine Daten als eine Datei exportieren und dein Konto löschen. Schreib uns, wenn du eine Kopie oder eine Berichtigung deiner bei uns gespeicherten Daten möchtest.`,
  },
  terms: {
    title: 'Bedingungen',
    text: 'Dem stimmst du zu, wenn du Habit Tracker Crews nutzt.',
    sections: `Sei gut zu deiner Crew
Wir dulden weder Beleidigungen noch Missbrauch. Poste nichts Rechtswidriges, Sexuelles, Gewalttätiges, Hasserfülltes oder Belästigendes, keinen Spam und nichts, was du nicht teilen darfst.
Für ein Konto musst du mindestens 13 Jahre alt sein, oder älter, wenn dein Land das vorschreibt.

Meldungen
Du kannst jedes Foto, jeden Kommentar und jedes Mitglied melden und jede Person blockieren. Über Meldungen entscheidet die Leitung der jeweiligen Crew, und auch wir prüfen sie innerhalb von 24 Stunden. Wir entfernen, was gegen diese Bedingungen verstößt, und können das zugehörige Konto schließen.

Was du postest, gehört dir
Du erlaubst uns, es zu speichern, deiner Crew zu zeigen und anzusehen, falls es gemeldet wird.

Pro
Abrechnung und Erstattungen laufen über den App Store oder Google Play. Ein Abo verlängert sich, bis du es dort kündigst, und läuft dann bis zum Ende der bezahlten Zeit. Wenn Pro endet, wird nichts gelöscht, was du erstellt hast.

Was wir versprechen können
Die App gibt keinen medizinischen Rat. Wir arbeiten daran, dass Crews verfügbar bleiben, können aber nicht versprechen, dass sie es immer sind. Deine Gewohnheiten liegen auf deinem Handy. Mach deshalb Backups oder exportiere sie. Deine gesetzlichen Rechte bleiben unberührt.

Wenn du gehen willst
Du kannst dein Konto jederzeit unter „Einstellungen“ löschen.`,
  },
  deleteAccount: {
    title: 'Konto löschen',
    text: 'Du kannst dein Crew-Konto jederzeit löschen, mit oder ohne App.',
    sections: `In der App
Öffne „Einstellungen“, wähle „Crew-Konto löschen“ und bestätige. Das Konto wird sofort gelöscht.

Ohne die App
Schreib von der E-Mail-Adresse, mit der du dich anmeldest, an die Adresse unten und bitte uns, dein Konto zu löschen.

Was gelöscht wird
Dein Profil sowie deine Tage, Fotos, Kommentare und Reaktionen in allen Crews. Eine Crew, die du gegründet hast, übernimmt das Mitglied, das am längsten dabei ist. Deine Meldungen bleiben bis zu {{reportDays}} Tage gespeichert, ohne Hinweis auf dich.

Was dir bleibt
Die Gewohnheiten auf deinem Handy bleiben unberührt. Ein Abo läuft weiter, bis du es im App Store oder bei Google Play kündigst.`,
  },
  contact: {
    title: 'Kontakt',
    text: 'Dieser Dienst wird von {{operator}} betrieben.',
  },
};
