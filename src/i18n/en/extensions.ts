export const extensions = {
  widgets: {
    title: 'Widgets',
    intro:
      'Cards you choose here can be seen without your passcode. Security codes never appear.',
    iosAssignment:
      'To show a chosen card, touch and hold the widget, tap Edit Widget and pick it there.',
    placeholderTitle: 'Choose a card',
    paymentCard: {
      name: 'Bank-card widget',
      section: 'Bank cards',
      add: 'Choose a bank card',
      emptyTitle: 'No bank card to choose',
      emptyBody: 'Add a payment card to your wallet, then choose it here.',
      emptyAction: 'Add a payment card',
    },
    loyaltyCard: {
      name: 'Barcode widget',
      section: 'Barcodes',
      add: 'Choose a loyalty card',
      emptyTitle: 'No loyalty card to choose',
      emptyBody: 'Add a loyalty card to your wallet, then choose it here.',
      emptyAction: 'Add a loyalty card',
    },
    preview: 'Preview: {{description}}',
    cardSection: 'Card',
    showSection: 'Show',
    displays: { last4: 'Last 4 digits', full: 'Full number' },
    fullNumberWarning:
      'Anyone who can see your screen can read this number, without your passcode.',
    verifyBody: 'Then the widget can show the full number.',
    barcodeNotice:
      'Tap the widget to show this code at full brightness. It needs no passcode, so anyone holding your phone can scan it.',
    remove: 'Remove from widgets',
    removeTitle: 'Remove “{{name}}” from widgets?',
    removeBody:
      'Widgets that show it will say “Card removed”. The card stays in your wallet.',
    stepsSection: 'Add a widget',
    steps: {
      ios: {
        hold: 'Touch and hold your Home Screen, then tap Edit or +. For the Lock Screen, hold it and tap Customise.',
        add: 'Find Clasp and pick a size.',
        choose:
          'Touch and hold the new widget, tap Edit Widget and pick its card.',
      },
      android: {
        hold: 'Touch and hold your home screen, then tap Widgets.',
        add: 'Find Clasp and drag a widget into place.',
        choose: 'Pick its card. Touch and hold the widget to resize it.',
      },
    },
  },
  autofill: {
    title: 'AutoFill',
    toggle: 'Use AutoFill',
    verifyBody: 'Then your logins fill in with {{name}}.',
    off: {
      value: 'Off',
      title: 'Sign in without typing',
      body: 'Clasp offers the matching login in your browser and apps, after a check with {{name}}.',
    },
    pending: {
      value: 'Finish set-up',
      title: 'One more step',
      body: 'Open your phone’s AutoFill settings and choose Clasp there.',
    },
    on: {
      value: 'On',
      title: 'AutoFill is on',
      body: 'Tap a sign-in field and choose Clasp. It checks with {{name}} every time.',
    },
    needsBiometrics:
      'AutoFill needs your face or fingerprint. Set one up in your phone’s settings first.',
    invalidated:
      'AutoFill was turned off because the faces or fingerprints on this phone changed. If they’re all yours, turn it on again.',
    openSettings: 'Open AutoFill settings',
    stepsSection: 'Set up',
    steps: {
      enable: 'Turn on Use AutoFill above.',
      ios: {
        open: 'Open Settings → General → AutoFill & Passwords. On iOS 17, it’s Passwords → Password Options.',
        choose: 'Turn on Clasp. It then works in Safari, Chrome and your apps.',
      },
      android: {
        choose: 'Tap Open AutoFill settings and choose Clasp.',
        chrome:
          'In Chrome, open Settings → Autofill services and choose “Autofill using another service”.',
        link: 'The first time you sign in to an app, pick its login to link the two.',
      },
    },
  },
} as const;
