import type { Failure } from '../../api/Failure';
import type { ApiSchemas } from '../../api/types';

export const failures = {
  codes: {
    device:
      'No se pudo completar en tu teléfono. Revisa que tenga espacio libre e inténtalo de nuevo.',
    network: 'No pudimos conectarnos. Revisa tu internet e inténtalo de nuevo.',
    timeout: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
    invalid_request: 'Hay un dato que no es válido. Revísalo e inténtalo de nuevo.',
    unauthorized: 'Tu sesión venció. Ingresa de nuevo.',
    not_found: 'Esto ya no existe. Puede que se haya eliminado.',
    method_not_allowed: 'Actualiza Arribo para continuar.',
    payload_too_large: 'El archivo es demasiado grande. El máximo es 10 MB.',
    rate_limited: 'Hiciste demasiados intentos. Espera un poco e inténtalo de nuevo.',
    internal: 'Tuvimos un problema en el servidor. Inténtalo de nuevo en unos minutos.',
    service_unavailable: 'El servicio no está disponible. Inténtalo de nuevo en unos minutos.',
    rate_unavailable: 'La SUNAT no responde por ahora. Inténtalo de nuevo en unos minutos.',
    shipment_not_found: 'No hay ningún envío de DHL con este número',
    tracking_busy: 'Hay muchas consultas a DHL en este momento. Inténtalo en unos segundos.',
    tracking_quota_exceeded: 'Se alcanzó el límite de consultas a DHL. Inténtalo más tarde.',
    tracking_unavailable: 'DHL no responde por ahora. Inténtalo de nuevo en unos minutos.',
    tracking_not_configured: 'El rastreo no está activado en este servidor. Usa la web de DHL.',
    invalid_sign_in_code: 'El código es incorrecto o ya venció. Revísalo o pide otro.',
    mail_unavailable: 'No pudimos enviar el correo. Inténtalo de nuevo en unos minutos.',
    store_not_found: 'Primero crea tu tienda.',
    username_taken: 'Ese usuario ya está en uso.',
    username_locked: 'No puedes cambiar el usuario de una tienda que ya se publicó.',
    product_limit_reached:
      'Tu tienda llegó al máximo de 500 productos. Elimina alguno para agregar otro.',
    photo_quota_exceeded: 'Llegaste al máximo de fotos. Elimina algunas e inténtalo más tarde.',
    photo_too_large: 'La foto es demasiado grande. El máximo es 10 MB y 50 megapíxeles.',
    unsupported_photo_format: 'No aceptamos ese tipo de archivo. Usa una foto JPEG, PNG o WebP.',
    invalid_photo: 'La foto está dañada. Prueba con otra.',
    storage_unavailable: 'No pudimos guardar la foto. Inténtalo de nuevo en unos minutos.',
  } satisfies Record<Failure['code'], string>,
  fields: {
    required: 'Completa este campo.',
    invalid: 'Este dato no es válido. Revísalo.',
    too_short: 'Es demasiado corto.',
    too_long: 'Es demasiado largo.',
    out_of_range: 'Está fuera del rango permitido.',
    taken: 'Ese usuario ya está en uso.',
    reserved: 'Ese usuario está reservado.',
    locked: 'No puedes cambiarlo después de publicar tu tienda.',
    price_required: 'Ponle precio para mostrarlo.',
  } satisfies Record<ApiSchemas['FieldErrorCode'], string>,
  namedPhotoFormat: 'No aceptamos fotos {{photoFormat}}. Usa JPEG, PNG o WebP.',
} as const;
