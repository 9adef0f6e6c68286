# Names of the categories that no spending term leads to.
income: income, payroll, earnings, salary, pemasukan, pendapatan, penghasilan, gaji
transfer: transfer, transfers, top up, topup
other: other, others, lainnya, lain lain
