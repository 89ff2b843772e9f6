@page register {
  margin: 14mm;
}

[data-register] {
  page: register;
}
