/** Model-translated, with the app's glossary. */
export const pl = {
  signInMail: {
    subject: '{{code}} to Twój kod do Habit Tracker Crews',
    text: `Aby się zalogować, wpisz ten kod w Habit Tracker Crews:

{{code}}

Możesz go użyć raz, w ciągu {{minutes}} minut. Jeśli to nie Ty próbujesz się zalogować, zignoruj tę wiadomość.
`,
  },
  push: {
    nudge: '{{name}} zachęca Cię do działania. Dziś jest jeszcze czas na nawyk „{{habit}}”.',
    photo: '{{name}} dzieli się nowym zdjęciem.',
  },
  getApp: {
    title: 'Liczy się każdy mały krok',
    text: 'Cel na dobre dni, minimum na te trudne. Dbaj o nawyki w pojedynkę lub w gronie znajomych.',
    appStore: 'Pobierz z App Store',
    googlePlay: 'Pobierz z Google Play',
    open: 'Mam już aplikację',
  },
  printedRing: {
    title: 'Twój pierścień w telefonie',
    text: 'Gdy masz aplikację, kod na wydrukowanym pierścieniu otwiera dzisiejsze nawyki. Konto nie jest potrzebne.',
  },
  invite: {
    title: 'Dołącz do ekipy „{{crew}}”',
    from: '{{name}} zaprasza Cię do ekipy',
    habit: 'Wspólny nawyk: {{habit}}',
    typeCode: 'Pierwszy raz tutaj? Pobierz aplikację, otwórz kartę Ekipy i wpisz ten kod.',
    crewFull: 'Ta ekipa ma już komplet.',
    challengeOver: 'Wyzwanie tej ekipy już się skończyło.',
  },
  inviteUnknown: {
    title: 'To zaproszenie nie działa',
    text: 'Mogło zostać wymienione albo link jest niepełny. Poproś o nowe osobę, która Cię zaprosiła.',
  },
  inviteLimited: {
    title: 'Za dużo prób',
    text: 'Z Twojej sieci przyszło wiele błędnych kodów zaproszeń. Spróbuj ponownie za godzinę.',
  },
  privacy: {
    title: 'Prywatność',
    text: 'Twoje nawyki zostają na Twoim telefonie. Nie wyświetlamy reklam i nie sprzedajemy danych.',
    sections: `W pojedynkę
Nie potrzebujesz konta. Twoje nawyki, wpisy, notatki i dane zdrowotne są przechowywane na telefonie i nigdy do nas nie trafiają.

Z kontem
Ekipy wymagają konta. Przechowujemy Twój adres e-mail, identyfikator nadany Ci przez Apple lub Google, wyświetlaną nazwę, kolor, język i strefę czasową oraz token, który pozwala wysyłać powiadomienia na Twój telefon.
Jeśli kupisz Pro, przechowujemy sklepowy identyfikator tego zakupu i pytamy sklep, czy zakup jest nadal ważny. Nigdy nie widzimy, jak płacisz.

W ekipie
Ekipa widzi Twoją nazwę, strefę czasową, Twoje dni w jednym wspólnym nawyku oraz Twoje zdjęcia, komentarze i reakcje. Każdy, kto ma Twoje zaproszenie, widzi Twoją nazwę oraz nazwę, nawyk i liczebność ekipy. Z danych zdrowotnych wysyłany jest tylko status dnia, nigdy liczba.
Gdy opuszczasz ekipę, Twoje dni, zdjęcia i komentarze są z niej usuwane.

Zdjęcia
Ze zdjęcia usuwamy lokalizację i inne ukryte informacje. Po {{photoDays}} dniach jest ono usuwane razem z komentarzami i reakcjami.

Zgłoszenia i blokady
Zgłoszone treści możemy obejrzeć my oraz admin ekipy. Admin nie dowiaduje się, od kogo jest zgłoszenie. Zgłoszenia przechowujemy przez {{reportDays}} dni. Nikogo nie informujemy, że go blokujesz.

Statystyki użycia i raporty o awariach
Aplikacja wysyła informacje o tym, ile razy użyto poszczególnych ekranów i funkcji oraz w którym miejscu jej kodu wystąpił błąd. Nie zawierają one konta, identyfikatora urządzenia, nazw nawyków ani niczego, co wpisujesz, i są przechowywane przez {{usageDays}} dni. Wyłączysz je jednym przełącznikiem w Ustawieniach.

Kto jeszcze bierze w tym udział
Apple lub Google obsługuje logowanie, przyjmuje płatności i dostarcza powiadomienia, które zawierają nazwę Twojej ekipy, jej nawyku oraz osoby, która do Ciebie pisze. Nasi dostawcy hostingu i poczty przetwarzają dane wyłącznie w naszym imieniu.

Twój wybór
W Ustawieniach możesz wyeksportować swoje dane do jednego pliku i usunąć konto. Napisz do nas, aby otrzymać kopię danych, które przechowujemy, lub je sprostować.`,
  },
  terms: {
    title: 'Regulamin',
    text: 'Na co się zgadzasz, korzystając z Habit Tracker Crews.',
    sections: `Szanuj swoją ekipę
Nie tolerujemy nadużyć. Nie publikuj treści niezgodnych z prawem, seksualnych, zawierających przemoc, nienawiść lub nękanie, a także spamu ani niczego, czego nie masz prawa udostępniać.
Aby mieć konto, musisz mieć co najmniej 13 lat lub więcej, jeśli wymaga tego prawo Twojego kraju.

Zgłoszenia
Możesz zgłosić dowolne zdjęcie, komentarz lub osobę i zablokować każdego. O zgłoszeniach w ekipie decyduje jej admin, a my również sprawdzamy je w ciągu 24 godzin. Usuwamy to, co narusza ten regulamin, i możemy zamknąć odpowiedzialne za to konto.

To, co publikujesz, należy do Ciebie
Zezwalasz nam na przechowywanie tych treści, pokazywanie ich Twojej ekipie oraz wgląd w nie w razie zgłoszenia.

Pro
Opłaty pobiera i zwroty obsługuje App Store lub Google Play. Subskrypcja odnawia się, dopóki jej tam nie anulujesz, a potem trwa do końca opłaconego okresu. Gdy Pro wygaśnie, żadne Twoje treści nie zostaną usunięte.

Co możemy obiecać
Aplikacja nie udziela porad medycznych. Dbamy o to, by ekipy działały, ale nie możemy obiecać, że tak będzie zawsze. Nawyki są przechowywane na Twoim telefonie, więc rób jego kopie zapasowe lub eksportuj dane. Nic w tym regulaminie nie ogranicza praw, które dają Ci przepisy.

Rezygnacja
Konto możesz w każdej chwili usunąć w Ustawieniach.`,
  },
  deleteAccount: {
    title: 'Usuń konto',
    text: 'Konto do ekip możesz usunąć w każdej chwili, w aplikacji lub bez niej.',
    sections: `W aplikacji
Otwórz Ustawienia, wybierz „Usuń konto” i potwierdź. Konto zostanie usunięte od razu.

Bez aplikacji
Napisz na poniższy adres ze skrzynki, której używasz do logowania, i poproś o usunięcie konta.

Co usuwamy
Twój profil oraz Twoje dni, zdjęcia, komentarze i reakcje we wszystkich ekipach. Założoną przez Ciebie ekipę przejmuje osoba z najdłuższym stażem. Twoje zgłoszenia zostają najwyżej przez {{reportDays}} dni, bez żadnych danych wskazujących na Ciebie.

Co zostaje u Ciebie
Nawyki na Twoim telefonie pozostają nietknięte. Subskrypcja trwa, dopóki nie anulujesz jej w App Store lub Google Play.`,
  },
  contact: { title: 'Kontakt', text: 'Usługę prowadzi {{operator}}.' },
};
