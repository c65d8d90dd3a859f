/** Model-translated, with the app's glossary. */
export const pt = {
  signInMail: {
    subject: '{{code}} é seu código do Habit Tracker Crews',
    text: `Digite este código no Habit Tracker Crews para fazer login:

{{code}}

Ele só pode ser usado uma vez e vale por {{minutes}} minutos. Se você não pediu o código, pode ignorar este e-mail.
`,
  },
  push: {
    nudge: '{{name}} cutucou você. Ainda dá tempo hoje: {{habit}}.',
    photo: '{{name}} postou uma foto.',
  },
  getApp: {
    title: 'Cada pequeno passo conta',
    text: 'Mantenha seus hábitos com uma meta para os dias bons e um mínimo para os difíceis, por conta própria ou com alguns amigos.',
    appStore: 'Baixar na App Store',
    googlePlay: 'Disponível no Google Play',
    open: 'Já tenho o app',
  },
  printedRing: {
    title: 'Seu anel, no seu celular',
    text: 'Com o app instalado, o código de um anel impresso abre os hábitos de hoje. Não precisa de conta.',
  },
  invite: {
    title: 'Entre na turma {{crew}}',
    from: '{{name}} convidou você para uma turma',
    habit: 'Hábito da turma: {{habit}}',
    typeCode: 'Primeira vez aqui? Baixe o app, abra Turmas e digite este código.',
    crewFull: 'Esta turma está cheia.',
    challengeOver: 'O desafio desta turma terminou.',
  },
  inviteUnknown: {
    title: 'Este convite não funciona',
    text: 'Ele pode ter sido trocado, ou falta uma parte do link. Peça outro a quem convidou você.',
  },
  inviteLimited: {
    title: 'Muitas tentativas',
    text: 'Muitos códigos de convite errados vieram da sua rede. Tente de novo daqui a uma hora.',
  },
  privacy: {
    title: 'Privacidade',
    text: 'Seus hábitos ficam no seu celular. Não mostramos anúncios nem vendemos dados.',
    sections: `Uso individual
Você não precisa de conta. Seus hábitos, marcações, notas e dados de saúde ficam no seu celular, e nós nunca os recebemos.

Com uma conta
Para as turmas, você precisa de uma conta. Guardamos seu e-mail, o identificador que a Apple ou o Google dá a você, seu nome de exibição, cor, idioma e fuso horário, e o token que nos permite enviar notificações ao seu celular.
Se você comprou o Pro, guardamos a referência dessa compra na loja e consultamos a loja para saber se ela continua válida. Nunca vemos como você pagou.

Em uma turma
Sua turma vê seu nome, seu fuso horário, seus dias do único hábito que você compartilha e suas fotos, comentários e reações. Qualquer pessoa com seu convite vê seu nome, além do nome, do hábito e do tamanho da turma. Dos dados de saúde, é enviado o resultado do dia, nunca o número.
Quando você sai de uma turma, seus dias, fotos e comentários nela são excluídos.

Fotos
A localização e outros dados ocultos da foto são removidos. Depois de {{photoDays}} dias, ela é excluída, com os comentários e as reações.

Denúncias e bloqueios
Quando algo é denunciado, nós e quem administra a turma podemos ver o conteúdo. Quem administra não recebe o nome de quem denunciou. As denúncias ficam guardadas por {{reportDays}} dias. Se você bloquear alguém, a pessoa não é avisada.

Dados de uso e relatórios de falhas
O app envia contagens das telas e dos recursos usados, e o ponto do código em que ocorreu um erro. Esses dados não contêm conta, identificador do aparelho, nome de hábito nem nada que você digitou, e ficam guardados por {{usageDays}} dias. Uma única opção em Ajustes desativa o envio.

Quem mais participa
A Apple ou o Google cuida do login, processa os pagamentos e entrega as notificações, que citam sua turma, o hábito dela e a pessoa que escreveu. Nossos provedores de hospedagem e de e-mail tratam dados apenas em nosso nome.

Suas escolhas
Em Ajustes, você pode exportar seus dados em um só arquivo e excluir sua conta. Escreva para nós para pedir uma cópia ou a correção dos dados que guardamos.`,
  },
  terms: {
    title: 'Termos de uso',
    text: 'O que você aceita ao usar o Habit Tracker Crews.',
    sections: `Trate bem sua turma
Não toleramos abusos. Não poste conteúdo ilegal, sexual, violento, de ódio ou de assédio, nem spam, nem nada que você não tenha o direito de compartilhar.
Para ter uma conta, você precisa ter pelo menos 13 anos, ou mais, se o seu país exigir.

Denúncias
Você pode denunciar qualquer foto, comentário ou membro, e bloquear qualquer pessoa. Quem administra a turma decide sobre as denúncias dela, e nós também as analisamos em até 24 horas. Removemos o que violar estes termos e podemos encerrar a conta responsável.

O que você posta é seu
Você nos autoriza a armazenar esse conteúdo, mostrá-lo à sua turma e analisá-lo se for denunciado.

Pro
A App Store ou o Google Play faz a cobrança e cuida dos reembolsos. A assinatura é renovada até você cancelar por lá e, depois disso, vale até o fim do período pago. Quando o Pro termina, nada do que você criou é excluído.

O que podemos prometer
O app não dá orientação médica. Trabalhamos para manter as turmas funcionando, mas não podemos prometer que será sempre assim. Seus hábitos ficam no seu celular, então faça backup do aparelho ou exporte os dados. Nada aqui limita os direitos que a lei garante a você.

Encerramento
Você pode excluir sua conta em Ajustes a qualquer momento.`,
  },
  deleteAccount: {
    title: 'Excluir sua conta',
    text: 'Você pode excluir sua conta das turmas a qualquer momento, com ou sem o app.',
    sections: `No app
Abra Ajustes, escolha “Excluir conta das turmas” e confirme. A exclusão é imediata.

Sem o app
Escreva para o endereço abaixo usando o e-mail com que você faz login e peça a exclusão da sua conta.

O que é excluído
Seu perfil e seus dias, fotos, comentários e reações em todas as turmas. Uma turma criada por você continua sob os cuidados de quem está nela há mais tempo. As denúncias que você fez ficam guardadas por até {{reportDays}} dias, sem nada que identifique você.

O que continua seu
Os hábitos no seu celular ficam intactos. A assinatura continua até você cancelar na App Store ou no Google Play.`,
  },
  contact: { title: 'Contato', text: 'Este serviço é operado por {{operator}}.' },
};
