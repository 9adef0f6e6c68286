import type { reminders as english } from '../en/reminders';
import type { Translation } from '../translation';

export const reminders: Translation<typeof english> = {
  channels: {
    reminders: 'Tugas dan janji',
    money: 'Tagihan dan piutang',
    summary: 'Ringkasan pagi',
    proposals: 'Usulan',
  },
  actions: { done: 'Selesai', snooze: 'Tunda 1 jam', paid: 'Tandai lunas' },
  titles: {
    task: '{{name}}',
    appointment: '{{name}}',
    bill: 'Jatuh tempo: {{name}}',
    receivable: 'Utang {{name}} jatuh tempo',
  },
  proposalTitle: 'Usulan baru · {{name}}',
  summary: {
    title: 'Ringkasan pagi',
    empty: 'Tidak ada agenda hari ini',
    more: '+{{omittedCount}} lainnya',
    overdue: 'Terlambat',
    appointments: 'Janji',
    tasks: 'Tugas',
    bills: 'Tagihan',
    receivables: 'Piutang',
    goals: 'Target',
  },
  problems: {
    requestable: {
      title: 'Pengingat nonaktif',
      message: 'Izinkan notifikasi supaya tidak ada yang terlewat.',
      action: 'Aktifkan pengingat',
    },
    blocked: {
      title: 'Pengingat nonaktif',
      message: 'Izinkan notifikasi Beres di pengaturan ponselmu.',
      action: 'Buka pengaturan',
    },
    inexact: {
      title: 'Pengingat bisa terlambat',
      message: 'Izinkan “Alarm & pengingat” supaya datang tepat waktu.',
      action: 'Izinkan alarm',
    },
  },
  row: {
    title: 'Notifikasi',
    on: 'Aktif',
    requestable: 'Nonaktif',
    blocked: 'Nonaktif',
    inexact: 'Bisa terlambat',
  },
};
