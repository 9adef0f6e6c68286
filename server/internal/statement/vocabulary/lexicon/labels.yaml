# Labels of the text around a statement's table.
openingBalance: >
  saldo awal, saldo sebelumnya, saldo bulan lalu, saldo pembukaan, saldo akhir bulan lalu, tagihan sebelumnya,
  tagihan bulan lalu, total tagihan sebelumnya, total tagihan bulan lalu, saldo tagihan sebelumnya, opening balance,
  initial balance, beginning balance, starting balance, start balance, previous balance, previous statement balance,
  last month balance, last month s balance, last statement balance
closingBalance: >
  saldo akhir, saldo penutupan, saldo baru, tagihan baru, total tagihan, total tagihan baru, tagihan bulan ini,
  total tagihan bulan ini, closing balance, ending balance, end balance, final balance, new balance, statement balance,
  total amount due
# A balance that can stand at either end of a page or statement.
carriedBalance: >
  saldo, saldo pindahan, saldo dipindahkan, pindahan, dipindahkan, saldo terakhir, saldo harian, balance, last balance,
  balance brought forward, balance carried forward, brought forward, carried forward, balance forward, balance b f,
  balance c f
totalIn: >
  kredit, mutasi kredit, mutasi cr, total kredit, total mutasi kredit, total transaksi kredit, jumlah kredit, dana masuk,
  total dana masuk, uang masuk, total uang masuk, transaksi masuk, total transaksi masuk, total masuk, pemasukan,
  total pemasukan, total setoran, credit, credits, total credit, total credits, total cr, total credit transaction,
  total amount credited, incoming transactions, total incoming, money in, total money in, total in, total deposits,
  total income
totalOut: >
  debet, debit, mutasi debet, mutasi debit, mutasi db, total debet, total debit, total mutasi debet, total mutasi debit,
  total transaksi debet, total transaksi debit, jumlah debet, jumlah debit, dana keluar, total dana keluar, uang keluar,
  total uang keluar, transaksi keluar, total transaksi keluar, total keluar, pengeluaran, total pengeluaran,
  total penarikan, debits, total debits, total db, total debit transaction, total amount debited, outgoing transactions,
  total outgoing, money out, total money out, total out, total withdrawals, total expense, total expenses
total: >
  total, jumlah, total untuk, total transaksi, total kartu, saldo rata rata, totals, subtotal, sub total, grand total, sum,
  total for, total transactions, average balance, transaction count
period: periode, period, bulan, month, rentang, date range, dari tanggal, statement period, billing period, transaction period
statementDate: >
  tanggal rekening, tanggal tagihan, tgl tagihan, tanggal penagihan, tanggal laporan, tgl laporan, tanggal cetak, tgl cetak,
  tanggal akhir, sampai tanggal, statement date, billing date, closing date, end date, to date, as of, as at
printDate: dicetak, diunduh, diterbitkan, jatuh tempo, printed, print date, issued, generated, exported, downloaded, due date
accountNumber: >
  no rekening, nomor rekening, no rek, norek, no kartu, nomor kartu, nomor akun, nomor customer, no hp, nomor hp,
  nomor ponsel, account no, account number, card no, card number, phone number
holder: >
  nama, nama nasabah, nama pemilik, nama rekening, nama pemegang kartu, atas nama, name, account name, account holder,
  customer name, cardholder name
currency: mata uang, kode mata uang, valuta, currency, ccy
creditCard: >
  kartu kredit, pembayaran minimum, pembayaran minimal, tagihan minimum, batas kredit, limit kredit, kredit limit,
  pagu kredit, limit kartu, lembar tagihan, lembar penagihan, billing statement,
  credit card, card statement, minimum payment, credit limit, paylater, pay later, spaylater, gopaylater, gopay later
# Text between rows that is no part of a description.
heading: >
  bersambung, berlanjut, batas akhir transaksi, akhir laporan, kartu utama, kartu tambahan, continued, end of statement,
  primary card, supplementary card, visa card, visa classic, visa gold, visa platinum, visa signature, mastercard gold,
  mastercard platinum, mastercard world
