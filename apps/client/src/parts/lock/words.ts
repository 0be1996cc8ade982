import { countOf, type Language } from '@iep/domain';
import { LONGEST_PIN, SHORTEST_PIN } from '@iep/sync';

const ENGLISH = {
  locked: 'Locked',
  soon: 'This locks within a minute. Tap or press a key to keep it open.',
  signedInAs: (name: string) => `${name} is signed in. Everything is as you left it.`,
  unlock: 'Unlock',
  unlockPrompt: 'Unlock IEP Tracker',
  continue: 'Continue',
  pin: 'PIN',
  pinLength: `Enter ${SHORTEST_PIN} to ${LONGEST_PIN} digits.`,
  wrongPin: (left: number) => `That isn’t your PIN. ${countOf(left, 'try', 'tries')} left.`,
  forgot: { pin: 'Forgot your PIN?', passcode: 'Sign in instead' },
  back: { pin: 'Use my PIN', passcode: 'Use this device’s unlock' },
  noKey: {
    pin: 'You have no PIN in this browser, so sign in again. That needs a connection.',
    passcode: 'This device has been without a passcode, so sign in again. That needs a connection.',
  },
  noTries: 'Too many wrong tries. Sign in again to turn your PIN back on. That needs a connection.',
  failed: 'That didn’t work. If this device is full, free up some space. Then try again.',
  notYou: 'Not you?',
  signOut: 'Sign out',
  signOutWarning: 'Records, unsaved lessons and drafts will be removed from this device.',
  unsent: (count: number, name: string) =>
    `${countOf(count, 'entry has', 'entries have')} not reached the server, and will wait on this device until ${name} signs in here again.`,
  cancel: 'Cancel',

  lockNow: 'Lock now',
  idleTime: 'Lock when idle',
  after: (minutes: number) => `After ${minutes} minutes`,
  idleDetail: 'On this device. Time counts while the app is closed too.',
  save: 'Save',
  setPin: 'Set a PIN',
  changePin: 'Change PIN',
  pinDetail: 'Unlocks this browser, even without Wi-Fi',
  deviceUnlock: 'This device’s unlock',
  hasPasscode: 'Face, fingerprint or passcode, even without Wi-Fi',
  needsPasscode: 'To unlock without Wi-Fi, give this device a passcode and then sign in again.',
  confirm: 'Confirm that it’s you',
  newPin: 'New PIN',
  newPinHint: `${SHORTEST_PIN} to ${LONGEST_PIN} digits that only you know. It works in this browser only.`,
  obviousPin: 'That is too easy to guess. Avoid repeats, runs and keypad patterns.',
  repeatPin: 'New PIN again',
  differentPins: 'The two PINs are not the same.',
  savePin: 'Save PIN',
  pinSaved: 'PIN saved',
};

export type LockWords = typeof ENGLISH;

const SPANISH: LockWords = {
  locked: 'Bloqueado',
  soon: 'Se bloqueará en un minuto. Toque la pantalla o pulse una tecla para seguir.',
  signedInAs: (name) => `La sesión de ${name} sigue abierta. Todo está como lo dejó.`,
  unlock: 'Desbloquear',
  unlockPrompt: 'Desbloquear IEP Tracker',
  continue: 'Continuar',
  pin: 'PIN',
  pinLength: `Escriba de ${SHORTEST_PIN} a ${LONGEST_PIN} dígitos.`,
  wrongPin: (left) => `Ese no es su PIN. ${left === 1 ? 'Queda 1 intento' : `Quedan ${left} intentos`}.`,
  forgot: { pin: '¿Olvidó su PIN?', passcode: 'Prefiero iniciar sesión' },
  back: { pin: 'Usar mi PIN', passcode: 'Usar el desbloqueo del dispositivo' },
  noKey: {
    pin: 'No tiene un PIN en este navegador. Inicie sesión de nuevo; necesitará conexión.',
    passcode: 'Este dispositivo ha estado sin código de acceso. Inicie sesión de nuevo; necesitará conexión.',
  },
  noTries: 'Demasiados intentos fallidos. Inicie sesión de nuevo para reactivar su PIN; necesitará conexión.',
  failed: 'No funcionó. Si el dispositivo está lleno, libere espacio. Luego intente de nuevo.',
  notYou: '¿No es usted?',
  signOut: 'Cerrar sesión',
  signOutWarning: 'Se quitarán de este dispositivo los registros y lo que no se haya guardado.',
  unsent: (count, name) =>
    `Anotaciones sin enviar: ${count}. Quedarán en este dispositivo hasta que ${name} vuelva a iniciar sesión aquí.`,
  cancel: 'Cancelar',

  lockNow: 'Bloquear ahora',
  idleTime: 'Bloquear por inactividad',
  after: (minutes) => `Después de ${minutes} minutos`,
  idleDetail: 'En este dispositivo. El tiempo también corre con la aplicación cerrada.',
  save: 'Guardar',
  setPin: 'Crear un PIN',
  changePin: 'Cambiar el PIN',
  pinDetail: 'Desbloquea este navegador, incluso sin wifi',
  deviceUnlock: 'Desbloqueo del dispositivo',
  hasPasscode: 'Rostro, huella o código de acceso, incluso sin wifi',
  needsPasscode:
    'Para desbloquear sin wifi, ponga un código de acceso al dispositivo y vuelva a iniciar sesión.',
  confirm: 'Confirme que es usted',
  newPin: 'PIN nuevo',
  newPinHint: `De ${SHORTEST_PIN} a ${LONGEST_PIN} dígitos que solo usted sepa. Sirve solo en este navegador.`,
  obviousPin: 'Es muy fácil de adivinar. Evite repeticiones, secuencias y figuras del teclado.',
  repeatPin: 'Repita el PIN nuevo',
  differentPins: 'Los dos PIN no coinciden.',
  savePin: 'Guardar PIN',
  pinSaved: 'PIN guardado',
};

export const LOCK_WORDS: Record<Language, LockWords> = { en: ENGLISH, es: SPANISH };
