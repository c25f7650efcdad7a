export const backup = {
  backup: {
    section: 'Backup',
    title: 'Back up this vault',
    lastSaved: 'Last saved {{date}}',
    neverSaved: 'No backup saved yet',
    verifyBody: 'Then you can back up this vault.',
    promptTitle: 'Back up your vault',
    continue: 'Continue',
    done: 'Done',
    passphrase: 'Passphrase',
    generated: {
      title: 'Write down this passphrase',
      body: 'You need it to restore, and nobody can reset it. Keep it off this phone.',
      resumed: 'This is the same passphrase you were shown last time.',
      fresh: 'Earlier backups keep their own passphrases.',
      copy: 'Copy',
      accept: 'I’ve written it down',
      useOwn: 'Use my own passphrase',
    },
    confirm: {
      title: 'Type it back',
      body: 'This checks what you wrote down. Capitals, spaces and dashes don’t matter.',
      mismatch: 'That doesn’t match. Go back to see the passphrase again.',
    },
    own: {
      title: 'Choose a passphrase',
      body: 'Several unrelated words work well. Nobody can reset it, so keep a copy away from this phone.',
      hint: 'At least {{length}} characters. Not your passcode.',
      tooShort: 'Use at least {{length}} characters.',
      repeat: 'Repeat passphrase',
      mismatch: 'Those passphrases don’t match.',
    },
    create: 'Create backup',
    failedTitle: 'No backup was made',
    verificationFailed:
      'The backup didn’t read back correctly, so Clasp discarded it. Your vault hasn’t changed.',
    readyTitle: 'Your backup is ready',
    readyBody:
      'It is checked, but not saved yet. Choose somewhere that outlasts this phone.',
    save: 'Save backup',
    notSaved: 'The backup hasn’t been saved yet.',
    savedTitle: 'Backup saved',
    savedBody:
      'Keep the file and its passphrase apart. You’ll need both to restore your vault.',
    contents: 'In this backup · {{size}}',
    damagedRecords_one: '1 damaged item was left out.',
    damagedRecords_other: '{{count, number}} damaged items were left out.',
    damagedFiles_one: 'A damaged file or picture was left out: {{names}}.',
    damagedFiles_other: 'Damaged files or pictures were left out: {{names}}.',
    moreNames: '{{names}} and {{count, number}} more',
    kinds: {
      wallet: 'Wallet',
      logins: 'Logins',
      documents: 'Documents',
      files: 'Files',
      directories: 'Folders',
      notes: 'Notes',
    },
    count: '{{count, number}}',
    stages: {
      checking: 'Checking your vault',
      writing: 'Encrypting your backup',
      verifying: 'Checking the backup',
      comparing: 'Comparing with your vault',
      restoring: 'Restoring your items',
    },
    keepOpen: 'Keep Clasp open until this finishes.',
    percent: '{{percent}}%',
  },
  restore: {
    title: 'Restore a backup',
    headline: 'Bring your vault back',
    file: {
      title: 'Find your backup',
      body: 'A file whose name ends in “.clasp”.',
    },
    passphrase: {
      title: 'Enter its passphrase',
      body: 'The one you kept for that backup.',
    },
    preview: {
      title: 'See what’s inside',
      body: 'Nothing changes until you say so.',
    },
    choose: 'Choose backup file',
    chooseAnother: 'Choose another file',
    passphraseTitle: 'Enter its passphrase',
    passphraseBody:
      'The one you kept for this backup, not your six-digit passcode.',
    passphraseRequired: 'Enter the passphrase.',
    unnamedFile: 'Backup file',
    open: 'Open backup',
    openFailedTitle: 'This file can’t be restored',
    failedTitle: 'Nothing was restored',
    errors: {
      notBackup:
        'It isn’t a Clasp backup. Look for a file whose name ends in “.clasp”.',
      newerVersion:
        'It was made by a newer version of Clasp. Update the app, then try again.',
      unreasonableParameters:
        'Its passphrase protection has settings that Clasp never uses, so it isn’t safe to open. Try another copy.',
      damaged:
        'The backup is incomplete or was changed after it was saved. Copy it to this phone again, or try another one.',
      wrongPassphrase:
        'That passphrase doesn’t open this backup. Check it and try again.',
    },
    createdOn: 'Backed up on {{date}}.',
    itemCount_zero: 'No items found',
    itemCount_one: '1 item found',
    itemCount_other: '{{count, number}} items found',
    contents: 'In this backup',
    invalidRecords_one: '1 item in it can’t be read and will be skipped.',
    invalidRecords_other:
      '{{count, number}} items in it can’t be read and will be skipped.',
    changes: 'What will change',
    changed: 'What changed',
    added: 'Added',
    updated: 'Updated',
    repaired: 'Repaired',
    unchanged: 'Kept as is',
    mergeNote:
      'Where both have the same item, the newer one is kept. Nothing else is deleted.',
    nothingNew:
      'Your vault already has everything that this backup can restore.',
    setupNote: 'Next, choose a passcode for this phone.',
    eraseNote:
      'This backup will replace the vault on this phone that Clasp can’t open.',
    eraseTitle: 'Replace the vault on this phone?',
    eraseBody:
      'Once you choose a new passcode, your vault is erased and this backup takes its place. Anything added since {{date}} is lost.',
    eraseConfirm: 'Erase and restore',
    confirm: 'Restore',
    cancelled: 'Nothing was restored. You can try again in Settings.',
    doneTitle: 'Backup restored',
    doneBody: 'Its items are in your vault now.',
  },
} as const;
