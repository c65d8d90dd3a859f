/** Model-translated, with the app's glossary. */
export const es = {
  signInMail: {
    subject: '{{code}} es tu código de Habit Tracker Crews',
    text: `Escribe este código en Habit Tracker Crews para iniciar sesión:

{{code}}

Sirve una sola vez y es válido durante {{minutes}} minutos. Si no lo pediste, puedes ignorar este correo.
`,
  },
  push: {
    nudge: '{{name}} te manda ánimos. Hoy aún estás a tiempo: {{habit}}.',
    photo: '{{name}} publicó una foto.',
  },
  getApp: {
    title: 'Cada pequeño paso cuenta',
    text: 'Mantén tus hábitos con una meta para los días buenos y un mínimo para los difíciles, por tu cuenta o con algunos amigos.',
    appStore: 'Descargar en App Store',
    googlePlay: 'Disponible en Google Play',
    open: 'Ya tengo la app',
  },
  printedRing: {
    title: 'Tu anillo, en tu teléfono',
    text: 'Con la app instalada, el código de un anillo impreso abre los hábitos de hoy. No necesitas cuenta.',
  },
  invite: {
    title: 'Únete a {{crew}}',
    from: '{{name}} te invita a un grupo',
    habit: 'Su hábito: {{habit}}',
    typeCode: '¿Es tu primera vez? Descarga la app, abre Grupos y escribe este código.',
    crewFull: 'Este grupo está lleno.',
    challengeOver: 'El reto de este grupo ya terminó.',
  },
  inviteUnknown: {
    title: 'Esta invitación no funciona',
    text: 'Puede que la hayan cambiado o que falte parte del enlace. Pide otra a quien te invitó.',
  },
  inviteLimited: {
    title: 'Demasiados intentos',
    text: 'Llegaron muchos códigos de invitación incorrectos desde tu red. Inténtalo de nuevo en una hora.',
  },
  privacy: {
    title: 'Privacidad',
    text: 'Tus hábitos se quedan en tu teléfono. No mostramos anuncios ni vendemos datos.',
    sections: `Uso individual
No necesitas cuenta. Tus hábitos, registros, notas y datos de salud se guardan en tu teléfono, y nunca los recibimos.

Con una cuenta
Para los grupos necesitas una cuenta. Guardamos tu correo, el identificador que te asigna Apple o Google, tu nombre visible, color, idioma y zona horaria, y el token que nos permite enviar notificaciones a tu teléfono.
Si compraste Pro, guardamos la referencia de esa compra en la tienda y consultamos a la tienda si sigue vigente. Nunca vemos cómo pagaste.

En un grupo
Tu grupo ve tu nombre, tu zona horaria, tus días del único hábito que compartes y tus fotos, comentarios y reacciones. Cualquiera que tenga tu invitación ve tu nombre, además del nombre, el hábito y el tamaño del grupo. De los datos de salud se envía el resultado del día, nunca la cifra.
Cuando sales de un grupo, se eliminan tus días, fotos y comentarios en él.

Fotos
A cada foto se le quitan la ubicación y otros datos ocultos. A los {{photoDays}} días se elimina, con sus comentarios y reacciones.

Denuncias y bloqueos
Cuando se denuncia algo, podemos verlo tanto nosotros como quien administra el grupo. A esa persona no se le dice quién lo denunció. Las denuncias se conservan {{reportDays}} días. Si bloqueas a alguien, no se le avisa.

Datos de uso e informes de errores
La app envía recuentos de las pantallas y funciones que se usan, y el punto de su código en que ocurrió un error. No incluyen ninguna cuenta, identificador de dispositivo, nombre de hábito ni nada que hayas escrito, y se conservan {{usageDays}} días. Se desactivan con un solo interruptor en Ajustes.

Quién más interviene
Apple o Google se encarga del inicio de sesión, cobra los pagos y entrega las notificaciones, que mencionan tu grupo, su hábito y a la persona que escribió. Nuestros proveedores de alojamiento y correo tratan los datos solo en nuestro nombre.

Tus opciones
En Ajustes puedes exportar tus datos en un solo archivo y eliminar tu cuenta. Escríbenos para pedir una copia o una corrección de los datos que tenemos.`,
  },
  terms: {
    title: 'Términos de uso',
    text: 'Lo que aceptas al usar Habit Tracker Crews.',
    sections: `Trata bien a tu grupo
No toleramos los abusos. No publiques contenido ilegal, sexual, violento, de odio o de acoso, ni spam, ni nada que no tengas derecho a compartir.
Para tener una cuenta debes tener al menos 13 años, o más si tu país lo exige.

Denuncias
Puedes denunciar cualquier foto, comentario o miembro, y bloquear a cualquier persona. Quien administra un grupo decide sobre sus denuncias, y nosotros también las revisamos en un plazo de 24 horas. Retiramos lo que incumpla estos términos y podemos cerrar la cuenta responsable.

Lo que publicas es tuyo
Nos permites guardarlo, mostrarlo a tu grupo y revisarlo si alguien lo denuncia.

Pro
App Store o Google Play se encarga del cobro y de los reembolsos. La suscripción se renueva hasta que la canceles allí y, después, dura hasta el final del periodo que pagaste. Cuando Pro termina, no se borra nada de lo que creaste.

Lo que podemos prometer
La app no da consejos médicos. Trabajamos para que los grupos sigan funcionando, pero no podemos prometer que siempre sea así. Tus hábitos se guardan en tu teléfono, así que haz una copia de seguridad o expórtalos. Nada de lo aquí dicho limita los derechos que te da la ley.

Darte de baja
Puedes eliminar tu cuenta en Ajustes en cualquier momento.`,
  },
  deleteAccount: {
    title: 'Elimina tu cuenta',
    text: 'Puedes eliminar tu cuenta de grupos en cualquier momento, con o sin la app.',
    sections: `En la app
Abre Ajustes, elige «Eliminar cuenta de grupos» y confirma. Es inmediato.

Sin la app
Escribe a la dirección de abajo desde el correo con el que inicias sesión y pídenos que eliminemos tu cuenta.

Qué se elimina
Tu perfil y tus días, fotos, comentarios y reacciones en todos los grupos. Si creaste un grupo, sigue a cargo de quien lleve más tiempo en él. Las denuncias que hiciste se conservan hasta {{reportDays}} días, sin nada que te identifique.

Qué sigue siendo tuyo
Los hábitos de tu teléfono no se tocan. La suscripción continúa hasta que la canceles en App Store o en Google Play.`,
  },
  contact: { title: 'Contacto', text: 'Este servicio está a cargo de {{operator}}.' },
};
