# Headings that say something about all the rows below them.
pending: >
  pending, tertunda, transaksi tertunda, transaksi pending, dalam proses, transaksi dalam proses, belum dibukukan,
  transaksi belum dibukukan, pending transactions, pending transaction, pending authorizations
schedule: >
  ringkasan cicilan, informasi cicilan, info cicilan, daftar cicilan, jadwal cicilan, transaksi terjadwal, ringkasan poin,
  informasi poin, riwayat poin, installment summary, instalment summary, installment plan summary, scheduled transactions,
  scheduled payments, upcoming payments, points summary, reward points, ilustrasi perhitungan, simulasi perhitungan,
  contoh perhitungan, ilustrasi bunga, simulasi cicilan, interest calculation, illustration of interest
moneyIn: >
  pemasukan, uang masuk, dana masuk, transaksi masuk, pembayaran dan kredit, pembayaran kredit, income, money in, deposits,
  credits, payments and credits, payments credits, payments and other credits, deposits and other credits
moneyOut: >
  pengeluaran, uang keluar, dana keluar, transaksi keluar, pembelanjaan, expenses, money out, withdrawals, debits,
  purchases, purchases and charges, fees and charges, withdrawals and other debits
posted: >
  transaksi, rincian transaksi, transaksi selesai, transaksi berhasil, transaksi dibukukan, transactions,
  transaction details, posted transactions, completed transactions
