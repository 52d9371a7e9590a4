const en = {
  filters: { all: 'All', admitted: 'Admitted', denied: 'Denied' },
  outcomes: { admitted: 'Admitted', denied: 'Denied', pending: 'No decision' },
  tags: {
    override: 'Override',
    passback: 'Passback',
    possiblePassback: 'Possible passback',
    possibleBan: 'Possible ban',
    vip: 'VIP',
  },
  emptyTonight: 'No scans tonight.',
  emptyNight: 'No scans that night.',
  emptyMessage: (cutoffTime: string) =>
    `Guests you admit or deny appear here. The night ends at ${cutoffTime}.`,
  emptyFilter: { title: 'Nobody here', message: 'No scan of this night matches the filter.' },
  detailTitle: 'Scan details',
  decision: 'Decision',
  scanned: 'Scanned',
  document: 'Document',
  deleteScan: 'Delete this scan',
  missing: { title: 'This scan is gone', message: 'It was deleted, by hand or by its age.' },
};

const fr: typeof en = {
  filters: { all: 'Tous', admitted: 'Admis', denied: 'Refusés' },
  outcomes: { admitted: 'Entrée', denied: 'Refus', pending: 'Sans décision' },
  tags: {
    override: 'Dérogation',
    passback: 'Pièce repassée',
    possiblePassback: 'Doublon possible',
    possibleBan: 'Interdit possible',
    vip: 'VIP',
  },
  emptyTonight: 'Aucun scan ce soir.',
  emptyNight: 'Aucun scan ce soir-là.',
  emptyMessage: (cutoffTime) =>
    `Les entrées et les refus s’affichent ici. La soirée se termine à ${cutoffTime}.`,
  emptyFilter: {
    title: 'Personne ici',
    message: 'Aucun scan de cette soirée ne correspond au filtre.',
  },
  detailTitle: 'Détail du scan',
  decision: 'Décision',
  scanned: 'Date',
  document: 'Pièce',
  deleteScan: 'Supprimer ce scan',
  missing: {
    title: 'Ce scan n’existe plus',
    message: 'Il a été supprimé, à la main ou par ancienneté.',
  },
};

export const logMessages = { en, fr };
