# Month names by number, and the other words that stand beside a date.
'1': jan, januari, january
'2': feb, peb, februari, pebruari, february
'3': mar, mrt, maret, march
'4': apr, april
'5': mei, may
'6': jun, juni, june
'7': jul, juli, july
'8': agu, ags, agt, agst, agus, agust, aug, agustus, august
'9': sep, sept, september
'10': okt, oct, oktober, october
'11': nov, nop, november, nopember
'12': des, dec, desember, december
weekday: >
  senin, selasa, rabu, kamis, jumat, sabtu, minggu, sen, sel, rab, kam, jum, sab, min, monday, tuesday, wednesday,
  thursday, friday, saturday, sunday, mon, tue, wed, thu, fri, sat, sun
time: wib, wita, wit, am, pm, gmt, utc, t, z, pukul, jam, at
