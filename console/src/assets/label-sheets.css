@page a4 {
  size: A4;
  margin: 0;
}

@page letter {
  size: letter;
  margin: 0;
}

/* 21 labels, as on Avery L7160. */
[data-sheet='a4'] {
  page: a4;
  width: 210mm;
  padding: 15.1mm 7.2mm;
  grid-template: repeat(7, 38.1mm) / repeat(3, 63.5mm);
}

/* 10 labels, as on Avery 5163. */
[data-sheet='letter'] {
  page: letter;
  width: 8.5in;
  padding: 0.5in 0.156in;
  grid-template: repeat(5, 2in) / repeat(2, 4in);
}
