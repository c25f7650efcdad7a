export const security = {
  passcode: {
    deleteDigit: 'Delete last digit',
    digitCount: '{{enteredCount}} of {{length}} digits entered',
    checking: 'Checking',
    wrong: 'That’s not your passcode. Try again.',
    confirmTitle: 'Enter it once more',
    confirmBody: 'The same six digits, to be sure.',
    mismatch: 'Those passcodes don’t match. Try again.',
    inUse: 'Choose a different passcode',
    verifyTitle: 'Enter your current passcode',
    lockoutTitle: 'Too many attempts',
    lockoutBody: 'You can try again in',
  },
  onboarding: {
    headline: 'Your whole wallet.\nOnly on this phone.',
    encrypted: {
      title: 'Encrypted',
      body: 'Cards, logins, documents and notes.',
    },
    offline: { title: 'Offline', body: 'No account, no cloud, no tracking.' },
    private: { title: 'Yours alone', body: 'Nobody can reset your passcode.' },
    create: 'Create my vault',
    passcodeTitle: 'Choose a passcode',
    passcodeBody: 'Six digits that only you know.',
    cards: {
      document: 'Passport',
      login: 'Mail',
      loginCode: '492 039',
      payment: 'Everyday',
      paymentNumber: '•••• •••• •••• 4242',
      holder: 'ALEX SAMPLE',
      network: 'Visa',
    },
  },
  biometrics: {
    names: {
      faceId: 'Face ID',
      touchId: 'Touch ID',
      face: 'face recognition',
      fingerprint: 'fingerprint',
      iris: 'iris scan',
      none: 'biometrics',
    },
    unlock: 'Unlock with {{name}}',
    verifyBody: 'Then you can also unlock with {{name}}.',
    enabled: 'You can now unlock with {{name}}.',
    promptTitle: 'Unlock Clasp',
    promptCancel: 'Use passcode',
    cancelled: 'Use your passcode, or try {{name}} again.',
    lockedOut: 'Your phone has paused {{name}}. Use your passcode.',
    unavailable: 'Your passcode is needed before {{name}} works again.',
    notEnrolled: 'Set this up in your phone’s settings first.',
    offer: {
      title: 'Unlock with {{name}}?',
      body: 'Open your vault without typing. Your passcode always works too.',
    },
    renewal: {
      title: 'Use {{name}} again?',
      body: 'It stops working when a face or fingerprint is added to this phone. Turn it back on only if all of them are yours.',
    },
    accept: 'Use {{name}}',
    decline: 'Not now',
  },
  lock: {
    title: 'Enter your passcode',
    forgot: 'Forgot passcode?',
    forgotBody:
      'Nobody can reset it, because only you know it. Here is what you can do.',
    keepTrying: {
      title: 'Keep trying',
      body: 'Wrong guesses make you wait, but they never erase anything.',
    },
    useBiometrics: {
      title: 'Use your face or fingerprint',
      body: 'If you turned that on, it still opens your vault.',
    },
    reinstall: {
      title: 'Start again',
      body: 'Deleting Clasp erases your vault. Install it again to make a new one, or to restore a backup.',
    },
    forgotClose: 'Got it',
  },
  fault: {
    deviceKeyUnreadable: {
      title: 'Clasp can’t reach its key',
      body: 'Your vault opens only with a key that this phone keeps, and the phone didn’t hand it over. Nothing has been erased. Restarting the phone often helps.',
    },
    newerFormat: {
      title: 'Clasp needs an update',
      body: 'Your vault was saved by a newer version of Clasp. It hasn’t been changed, and it will open once you update the app.',
    },
    storageFull: {
      title: 'Your phone is out of space',
      body: 'Clasp needs a little room to check a passcode. Nothing has been lost. Free up some space, then try again.',
    },
    storageUnreadable: {
      title: 'Your vault can’t be read',
      body: 'A file that Clasp needs is missing or damaged. Nothing has been erased. If you have a backup, you can restore it.',
    },
    vaultDamaged: {
      title: 'Your vault is damaged',
      body: 'Your passcode is right, but the vault’s file can’t be read. Nothing has been erased. If you have a backup, you can restore it.',
    },
    unexpectedError: {
      title: 'Clasp couldn’t finish that',
      body: 'Nothing has been erased. If trying again doesn’t help, close other apps or restart your phone.',
    },
    unchanged: 'That didn’t help yet.',
    startOver: 'Start over',
    startOverTitle: 'Erase everything and start over?',
    startOverBody:
      'Every card, login, document, file and note in your vault will be erased from this phone. This can’t be undone.',
    startOverConfirm: 'Erase everything',
  },
  settings: {
    securitySection: 'Security',
    phoneSection: 'On this phone',
    continue: 'Continue',
    changePasscode: {
      title: 'Change passcode',
      verifyBody: 'Then you can choose a new one.',
      newTitle: 'Choose a new passcode',
      newBody: 'Nobody can reset it, so pick one you’ll remember.',
      done: 'Passcode changed.',
    },
    autoLock: {
      title: 'Auto-lock',
      sheetTitle: 'Lock after leaving Clasp',
      after0: 'Immediately',
      after60: '1 minute',
      after300: '5 minutes',
    },
    theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    decoy: {
      title: 'Decoy passcode',
      headline: 'A second vault,\nfor when you can’t say no',
      separate: {
        title: 'Its own passcode',
        body: 'Type it on the lock screen and a separate vault opens. It starts empty, so add a few believable things.',
      },
      hidden: {
        title: 'No trace on screen',
        body: 'Both vaults look the same, and this screen never says whether a decoy is set.',
      },
      shortcuts: {
        title: 'Shortcuts skip the decoy',
        body: 'Face or fingerprint unlock, widgets and AutoFill always show your real vault.',
      },
      lockout: {
        title: 'Wrong guesses still count',
        body: 'After five, even with the decoy opened in between, your real passcode is refused for a while with no countdown. Face or fingerprint unlock still works.',
      },
    },
    setDecoyPasscode: {
      title: 'Set decoy passcode',
      confirmTitle: 'Set a new decoy?',
      confirmBody:
        'If a decoy vault already exists, it will be erased with everything in it. This vault stays as it is.',
      verifyBody: 'Then you can choose the decoy passcode.',
      newTitle: 'Choose a decoy passcode',
      newBody: 'Six digits, different from your own.',
      done: 'Decoy passcode set.',
    },
    clearDecoyPasscode: {
      title: 'Clear decoy passcode',
      confirmTitle: 'Clear the decoy?',
      confirmBody:
        'If a decoy vault exists, it will be erased with everything in it. This vault stays as it is.',
      verifyBody: 'The last digit erases any decoy vault.',
      done: 'Decoy passcode cleared.',
    },
    wipe: {
      title: 'Wipe this vault',
      confirmTitle: 'Wipe this vault?',
      confirmBody:
        'Every card, login, document, file and note in it will be erased from this phone. This can’t be undone.',
      verifyBody: 'The last digit erases this vault for good.',
    },
  },
} as const;
