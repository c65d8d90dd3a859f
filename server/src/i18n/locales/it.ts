/** Model-translated, with the app's glossary. */
export const it = {
  signInMail: {
    subject: '{{code}} è il tuo codice per Habit Tracker Crews',
    text: `Inserisci questo codice in Habit Tracker Crews per accedere:

{{code}}

Puoi usarlo una sola volta, entro {{minutes}} minuti. Se non l’hai richiesto, puoi ignorare questa email.
`,
  },
  push: {
    nudge: '{{name}} ti sta incitando. Oggi sei ancora in tempo: {{habit}}.',
    photo: '{{name}} ha pubblicato una foto.',
  },
  getApp: {
    title: 'Ogni piccolo passo conta',
    text: 'Mantieni le tue abitudini con un obiettivo per i giorni buoni e un minimo per quelli difficili, per conto tuo o con qualche amico.',
    appStore: 'Scarica su App Store',
    googlePlay: 'Disponibile su Google Play',
    open: 'Ho già l’app',
  },
  printedRing: {
    title: 'Il tuo anello, sul tuo telefono',
    text: 'Con l’app installata, il codice su un anello stampato apre le abitudini di oggi. Non serve un account.',
  },
  invite: {
    title: 'Unisciti alla squadra {{crew}}',
    from: '{{name}} ti invita in una squadra',
    habit: 'La loro abitudine: {{habit}}',
    typeCode: 'Prima volta qui? Scarica l’app, apri Squadre e digita questo codice.',
    crewFull: 'Questa squadra è al completo.',
    challengeOver: 'La sfida di questa squadra è terminata.',
  },
  inviteUnknown: {
    title: 'Questo invito non funziona',
    text: 'Forse è stato sostituito, oppure manca una parte del link. Chiedine uno nuovo a chi te l’ha mandato.',
  },
  inviteLimited: {
    title: 'Troppi tentativi',
    text: 'Dalla tua rete sono arrivati molti codici di invito errati. Riprova tra un’ora.',
  },
  privacy: {
    title: 'Privacy',
    text: 'Le tue abitudini restano sul tuo telefono. Non mostriamo pubblicità e non vendiamo dati.',
    sections: `Per conto tuo
Non serve un account. Abitudini, spunte, note e dati sulla salute restano sul tuo telefono, e noi non li riceviamo mai.

Con un account
Per le squadre serve un account. Conserviamo la tua email, l’identificativo che ti assegna Apple o Google, il tuo nome visibile, il colore, la lingua e il fuso orario, e il token che ci permette di inviare notifiche al tuo telefono.
Se hai acquistato Pro, conserviamo il riferimento dello store a quell’acquisto e chiediamo allo store se è ancora valido. Non vediamo mai come hai pagato.

In una squadra
La tua squadra vede il tuo nome, il tuo fuso orario, i tuoi giorni della sola abitudine che condividi e le tue foto, i tuoi commenti e le tue reazioni. Chiunque abbia il tuo invito vede il tuo nome, oltre al nome, all’abitudine e al numero di membri della squadra. Dei dati sulla salute viene inviato l’esito del giorno, mai il numero.
Quando lasci una squadra, i tuoi giorni, le tue foto e i tuoi commenti al suo interno vengono eliminati.

Foto
Da ogni foto vengono rimossi la posizione e gli altri dati nascosti. Dopo {{photoDays}} giorni viene eliminata, con i suoi commenti e le sue reazioni.

Segnalazioni e blocchi
Quando qualcosa viene segnalato, noi e l’admin della squadra possiamo vederlo. All’admin non viene detto chi ha fatto la segnalazione. Le segnalazioni sono conservate per {{reportDays}} giorni. Se blocchi una persona, non viene avvisata.

Dati di utilizzo e rapporti di errore
L’app invia i conteggi delle schermate e delle funzioni usate, e il punto del suo codice in cui si è verificato un errore. Questi dati non contengono account, identificativi del dispositivo, nomi di abitudini né ciò che hai scritto, e sono conservati per {{usageDays}} giorni. Basta un interruttore in Impostazioni per disattivarli.

Chi altro è coinvolto
Apple o Google gestisce l’accesso, incassa i pagamenti e recapita le notifiche, che citano la tua squadra, la sua abitudine e la persona che ha scritto. I nostri fornitori di hosting e di posta elettronica trattano i dati solo per nostro conto.

Le tue scelte
In Impostazioni puoi esportare i tuoi dati in un solo file ed eliminare il tuo account. Scrivici per avere una copia o una rettifica dei dati che conserviamo.`,
  },
  terms: {
    title: 'Termini d’uso',
    text: 'Cosa accetti quando usi Habit Tracker Crews.',
    sections: `Rispetta la tua squadra
Non tolleriamo abusi. Non pubblicare contenuti illegali, sessuali, violenti, d’odio o molesti, né spam, né nulla che tu non abbia il diritto di condividere.
Per avere un account devi avere almeno 13 anni, o di più se il tuo Paese lo richiede.

Segnalazioni
Puoi segnalare qualsiasi foto, commento o membro, e bloccare chiunque. L’admin di una squadra decide sulle relative segnalazioni, e le esaminiamo anche noi entro 24 ore. Rimuoviamo ciò che viola questi termini e possiamo chiudere l’account responsabile.

Ciò che pubblichi è tuo
Ci autorizzi a conservarlo, a mostrarlo alla tua squadra e a esaminarlo se viene segnalato.

Pro
Addebiti e rimborsi sono gestiti dall’App Store o da Google Play. L’abbonamento si rinnova finché non lo disdici lì, e poi dura fino alla fine del periodo pagato. Quando Pro termina, nulla di ciò che hai creato viene eliminato.

Cosa possiamo promettere
L’app non fornisce consigli medici. Ci impegniamo a far funzionare le squadre, ma non possiamo promettere che sarà sempre così. Le tue abitudini sono conservate sul tuo telefono, quindi fanne un backup o esportale. Nulla di quanto scritto qui limita i diritti che ti riconosce la legge.

Se vuoi andartene
Puoi eliminare il tuo account in qualsiasi momento in Impostazioni.`,
  },
  deleteAccount: {
    title: 'Elimina il tuo account',
    text: 'Puoi eliminare il tuo account squadre in qualsiasi momento, con o senza l’app.',
    sections: `Nell’app
Apri Impostazioni, scegli “Elimina account squadre” e conferma. L’effetto è immediato.

Senza l’app
Scrivi all’indirizzo qui sotto dall’email con cui accedi e chiedici di eliminare il tuo account.

Cosa viene eliminato
Il tuo profilo e, in ogni squadra, i tuoi giorni, le tue foto, i tuoi commenti e le tue reazioni. Una squadra creata da te passa a chi ne fa parte da più tempo. Le tue segnalazioni restano per un massimo di {{reportDays}} giorni, senza nulla che ti identifichi.

Cosa resta tuo
Le abitudini sul tuo telefono non vengono toccate. L’abbonamento continua finché non lo disdici nell’App Store o su Google Play.`,
  },
  contact: { title: 'Contatti', text: 'Questo servizio è gestito da {{operator}}.' },
};
