/** Model-translated, with the app's glossary. */
export const nl = {
  signInMail: {
    subject: '{{code}} is je code voor Habit Tracker Crews',
    text: `Vul deze code in bij Habit Tracker Crews om in te loggen:

{{code}}

De code werkt één keer en is {{minutes}} minuten geldig. Heb je er niet om gevraagd, dan kun je deze e-mail negeren.
`,
  },
  push: {
    nudge: '{{name}} geeft je een duwtje in de rug. Er is vandaag nog tijd voor ‘{{habit}}’.',
    photo: '{{name}} heeft een foto geplaatst.',
  },

  getApp: {
    title: 'Elke kleine stap telt',
    text: 'Houd je gewoontes vol met een doel voor goede dagen en een minimum voor zware, alleen of met een paar vrienden.',
    appStore: 'Download in de App Store',
    googlePlay: 'Ontdek het op Google Play',
    open: 'Ik heb de app al',
  },
  printedRing: {
    title: 'Je ring, op je telefoon',
    text: 'Heb je de app, dan opent de code op een afgedrukte ring je gewoontes van vandaag. Een account is niet nodig.',
  },
  invite: {
    title: 'Word lid van ‘{{crew}}’',
    from: '{{name}} nodigt je uit voor een crew',
    habit: 'Hun gewoonte: {{habit}}',
    typeCode: 'Nieuw hier? Download de app, open Crews en typ deze code.',
    crewFull: 'Deze crew is vol.',
    challengeOver: 'De challenge van deze crew is afgelopen.',
  },
  inviteUnknown: {
    title: 'Deze uitnodiging werkt niet',
    text: 'Misschien is die vervangen of ontbreekt er een stuk van de link. Vraag om een nieuwe.',
  },
  inviteLimited: {
    title: 'Te veel pogingen',
    text: 'Vanaf je netwerk zijn veel onjuiste uitnodigingscodes geprobeerd. Probeer het over een uur opnieuw.',
  },

  privacy: {
    title: 'Privacy',
    text: 'Je gewoontes blijven op je telefoon. We tonen geen advertenties en verkopen geen gegevens.',
    sections: `In je eentje
Je hebt geen account nodig. Je gewoontes, registraties, notities en gezondheidsgegevens staan op je telefoon. Wij ontvangen ze nooit.

Met een account
Voor crews heb je een account nodig. We bewaren je e-mailadres, de ID die Apple of Google je geeft, je profielnaam, kleur, taal en tijdzone, en het token waarmee we meldingen naar je telefoon sturen.
Heb je Pro gekocht, dan bewaren we het kenmerk dat de store aan die aankoop geeft en vragen we de store of de aankoop nog geldig is. We zien nooit hoe je hebt betaald.

In een crew
Je crew ziet je naam, je tijdzone, je dagen van de ene gewoonte die je deelt, en je foto’s, reacties en emoji’s. Iedereen met jouw uitnodiging ziet je naam en de naam, gewoonte en grootte van de crew. Van gezondheidsgegevens wordt alleen de uitkomst van een dag verstuurd, nooit het getal.
Als je een crew verlaat, worden je dagen, foto’s en reacties in die crew verwijderd.

Foto’s
De locatie en andere verborgen gegevens worden uit een foto gehaald. Na {{photoDays}} dagen wordt de foto verwijderd, met alle reacties en emoji’s.

Rapporteren en blokkeren
Als iets wordt gerapporteerd, kunnen de beheerder van de crew en wij het bekijken. De beheerder hoort niet wie het heeft gerapporteerd. Rapportages worden {{reportDays}} dagen bewaard. Wie je blokkeert, krijgt daar geen bericht van.

Gebruikscijfers en crashrapporten
De app geeft door hoe vaak schermen en functies worden gebruikt en waar in de code een fout optrad. Die gegevens bevatten geen account, apparaat-ID, naam van een gewoonte of iets wat je hebt getypt, en worden {{usageDays}} dagen bewaard. Met één schakelaar in Instellingen zet je dit uit.

Wie er nog meer bij betrokken zijn
Apple of Google logt je in, verwerkt betalingen en bezorgt meldingen. Daarin staan je crew, de gewoonte van de crew en de afzender. Onze hosting- en e-mailproviders verwerken gegevens alleen in onze opdracht.

Jouw keuzes
In Instellingen kun je je gegevens als één bestand exporteren en je account verwijderen. Mail ons voor een kopie of een correctie van wat we bewaren.`,
  },
  terms: {
    title: 'Voorwaarden',
    text: 'Hiermee ga je akkoord als je Habit Tracker Crews gebruikt.',
    sections: `Wees goed voor je crew
We accepteren geen wangedrag. Plaats niets wat onwettig, seksueel, gewelddadig, haatdragend of intimiderend is, geen spam en niets wat je niet mag delen.
Voor een account moet je minstens 13 jaar zijn, of ouder als je land dat vereist.

Rapporteren
Je kunt elke foto, elke reactie en elk lid rapporteren en iedereen blokkeren. De beheerder van een crew beslist over de rapportages, en wij beoordelen ze ook, binnen 24 uur. We verwijderen wat in strijd is met deze voorwaarden en kunnen het bijbehorende account sluiten.

Wat je plaatst, is van jou
Je geeft ons toestemming om het op te slaan, aan je crew te tonen en te bekijken als het wordt gerapporteerd.

Pro
De App Store of Google Play regelt de betaling en eventuele terugbetalingen. Een abonnement wordt verlengd tot je het daar opzegt, en loopt dan door tot het einde van de betaalde periode. Als Pro stopt, wordt niets verwijderd van wat je hebt gemaakt.

Wat we kunnen beloven
De app geeft geen medisch advies. We doen ons best om crews te laten werken, maar kunnen niet beloven dat dat altijd lukt. Je gewoontes staan op je telefoon, dus maak een back-up of exporteer ze. Niets in deze voorwaarden beperkt je wettelijke rechten.

Stoppen
Je kunt je account op elk moment verwijderen in Instellingen.`,
  },
  deleteAccount: {
    title: 'Je account verwijderen',
    text: 'Je kunt je crew-account op elk moment verwijderen, met of zonder de app.',
    sections: `In de app
Open Instellingen, kies ‘Crew-account verwijderen’ en bevestig. Het gebeurt meteen.

Zonder de app
Mail naar het adres hieronder vanaf het e-mailadres waarmee je inlogt, en vraag ons je account te verwijderen.

Wat wordt verwijderd
Je profiel, en je dagen, foto’s, reacties en emoji’s in elke crew. Een crew die jij hebt gestart, gaat door onder beheer van wie het langst lid is. Je rapportages blijven maximaal {{reportDays}} dagen bewaard, zonder iets wat naar jou verwijst.

Wat van jou blijft
De gewoontes op je telefoon blijven zoals ze zijn. Een abonnement loopt door tot je het opzegt in de App Store of op Google Play.`,
  },
  contact: {
    title: 'Contact',
    text: 'Deze dienst wordt aangeboden door {{operator}}.',
  },
};
