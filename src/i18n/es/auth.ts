export const auth = {
  signIn: 'Ingresar',
  email: {
    title: 'Ingresa con tu correo',
    message:
      'Es todo lo que necesitas para tener tu tienda. Te enviaremos un código, sin contraseñas.',
    label: 'Correo electrónico',
    invalid: 'Escribe un correo como nombre@example.com.',
    submit: 'Enviar código',
    privacy: 'Si es tu primera vez, crearemos tu cuenta. Tu correo no aparece en tu tienda.',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Enviamos un código de 6 dígitos a {{email}}. Vence en 10 minutos.',
    label: 'Código de 6 dígitos',
    resendIn: 'Puedes pedir otro en {{time}}',
    resend: 'Enviar otro código',
    resending: 'Enviando…',
    resent: 'Te enviamos un código nuevo',
    help: '¿No llega? Busca en el correo no deseado, o vuelve atrás para corregir tu dirección.',
  },
  expired: {
    title: 'Tu sesión venció',
    message: 'Ingresa de nuevo con el mismo correo y sigue donde te quedaste.',
  },
  rateLimited: {
    minutes: 'Hiciste demasiados intentos. Vuelve a intentarlo en {{minutes}} min.',
    hours: 'Hiciste demasiados intentos. Vuelve a intentarlo en {{hours}} h.',
  },
} as const;
