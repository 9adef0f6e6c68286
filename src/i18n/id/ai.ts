import type { ai as english } from '../en/ai';
import type { Translation } from '../translation';

export const ai: Translation<typeof english> = {
  title: 'AI kamu',
  step: {
    title: 'Pilih AI kamu',
    message: 'AI membaca yang kamu ketik di Chat. Bisa diganti di Pengaturan.',
    linkLater: 'Hubungkan kapan saja di Pengaturan, bagian Koneksi.',
  },
  modes: {
    builtin: {
      label: 'Bawaan',
      description:
        'Gratis dan siap pakai. Berjalan di server Beres, teksmu tidak dikirim ke perusahaan AI.',
    },
    ownKey: {
      label: 'Kunci sendiri',
      description:
        'Gemini, Claude, atau OpenRouter. Penyedia itu menerima pesanmu dan memori yang terkait.',
    },
    connector: {
      label: 'Hubungkan asisten',
      laterLabel: 'Hubungkan asisten nanti',
      description:
        'Claude atau ChatGPT membaca ringkasanmu dan memberi usulan. Chat tetap memakai model bawaan.',
    },
  },
  recipients: {
    gemini: 'Google menerima setiap pesan chat dan memori yang terkait dengannya.',
    claude: 'Anthropic menerima setiap pesan chat dan memori yang terkait dengannya.',
    openrouter:
      'OpenRouter dan perusahaan yang menjalankan modelnya menerima setiap pesan chat dan memori yang terkait dengannya.',
  },
  key: {
    provider: 'Penyedia',
    label: 'Kunci API',
    placeholder: 'Tempel kunci {{providerName}}',
    get: 'Dapatkan kunci {{providerName}}',
    openFailed: 'Browser tidak bisa dibuka. Kunjungi {{url}}',
    submit: 'Uji dan simpan',
    testing: 'Menguji kuncimu. Bisa sampai 25 detik.',
    saved: 'Kunci disimpan',
  },
  savedKey: {
    title: 'Kunci tersimpan',
    label: 'Kunci {{providerName}} berakhiran {{last4}}',
    storage:
      'Disimpan terenkripsi dan tidak ditampilkan lagi. Kalau kunci bermasalah, model bawaan mengambil alih dan Chat memberi tahu sebabnya.',
    replace: 'Ganti',
    remove: 'Hapus',
    confirmTitle: 'Hapus kunci {{providerName}}?',
    confirmMessage: 'Beres menghapus salinannya, dan pesanmu dibaca model bawaan.',
    confirm: 'Hapus kunci',
    removed: 'Kunci dihapus',
    removeFailed: 'Kunci gagal dihapus',
  },
  failures: {
    key_rejected: {
      title: 'Kunci ditolak',
      message: 'Pastikan kuncinya tersalin utuh dan memang untuk {{providerName}}.',
    },
    no_credit: {
      title: 'Kredit kunci ini habis',
      message: 'Isi kredit atau naikkan batas di akun {{providerName}}, lalu coba lagi.',
    },
    provider_unavailable: {
      title: '{{providerName}} tidak merespons',
      message: 'Kuncimu belum bisa diuji. Coba beberapa menit lagi.',
    },
    rate_limited: {
      title: 'Terlalu sering mencoba',
      message: 'Tunggu dulu sebelum menguji kunci lagi.',
    },
    offline: {
      title: 'Tidak ada koneksi',
      message: 'Sambungkan internet untuk menguji dan menyimpan kunci.',
    },
  },
};
