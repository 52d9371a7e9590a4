const en = {
  startup: {
    unexpected: {
      title: 'Doorlamp couldn’t start',
      message:
        'The phone’s storage did not answer. Nothing has been deleted. Unlock the phone, check that it has free space and try again.',
    },
    keyMissing: {
      title: 'The key to your data is missing',
      message:
        'This can happen after moving to another phone. Without its key, the log and lists cannot be opened. You can erase them and start again.',
    },
    unreadable: {
      title: 'Your data can’t be opened',
      message:
        'The stored log and lists are damaged. If trying again does not help, you can erase them and start again.',
    },
    newerSchema: {
      title: 'Update Doorlamp',
      message: 'Your data was saved by a newer version. It is safe, and opens after the update.',
    },
    notEncrypted: {
      title: 'Encryption is unavailable',
      message:
        'This copy of Doorlamp cannot encrypt scans, so it stores none. Install the latest version.',
    },
  },
  reset: 'Erase and start again',
  resetConfirmation: {
    title: 'Erase the log and lists?',
    message: 'All scans, bans, VIPs and photos are erased. This cannot be undone.',
    destructiveLabel: 'Erase',
  },
  retention: {
    title: 'Couldn’t delete old scans',
    message: 'Check that the phone has free space. Doorlamp tries again when you next open it.',
  },
  render: { title: 'Something went wrong', message: 'Your log and lists are safe. Try again.' },
};

const fr: typeof en = {
  startup: {
    unexpected: {
      title: 'Doorlamp n’a pas pu démarrer',
      message:
        'Le stockage du téléphone n’a pas répondu. Rien n’a été supprimé. Déverrouillez le téléphone, vérifiez l’espace libre et réessayez.',
    },
    keyMissing: {
      title: 'La clé de vos données est introuvable',
      message:
        'Cela peut arriver après un changement de téléphone. Sans leur clé, le journal et les listes ne s’ouvrent pas. Vous pouvez les effacer et recommencer.',
    },
    unreadable: {
      title: 'Impossible d’ouvrir vos données',
      message:
        'Le journal et les listes sont endommagés. Si un nouvel essai ne suffit pas, vous pouvez les effacer et recommencer.',
    },
    newerSchema: {
      title: 'Mettez Doorlamp à jour',
      message:
        'Vos données viennent d’une version plus récente. Elles sont intactes et s’ouvriront après la mise à jour.',
    },
    notEncrypted: {
      title: 'Chiffrement indisponible',
      message:
        'Cette copie de Doorlamp ne peut pas chiffrer les scans et n’en conserve donc aucun. Installez la dernière version.',
    },
  },
  reset: 'Effacer et recommencer',
  resetConfirmation: {
    title: 'Effacer le journal et les listes ?',
    message: 'Tous les scans, interdictions, VIP et photos seront effacés définitivement.',
    destructiveLabel: 'Effacer',
  },
  retention: {
    title: 'Anciens scans non supprimés',
    message: 'Vérifiez l’espace libre. Doorlamp réessaiera à la prochaine ouverture.',
  },
  render: {
    title: 'Un problème est survenu',
    message: 'Votre journal et vos listes sont intacts. Réessayez.',
  },
};

export const failureMessages = { en, fr };
