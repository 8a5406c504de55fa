title: The family of Esau
story: Jacob comes home
intro: Before the story follows Jacob’s sons, it stops to remember his brother. Esau’s family grows into a whole nation, with chiefs and kings.
talk: The Bible keeps all these names, because every family matters to God. How many names in our own family can you remember?

scenes:
  - from: 1
    title: Esau moves to Seir
    event: true
    alt: Esau leads his family, camels and cattle toward tall red mountains.
  - from: 9
    title: The chiefs of Edom
    alt: Chiefs stand beside their bright banners on the red cliffs of Edom, with Esau in the middle.
  - from: 20
    title: Anah finds hot springs
    alt: Anah and his donkeys stare at steaming pools of water in the wilderness.
  - from: 31
    title: Eight kings
    alt: Eight golden crowns arch over a king on his throne among the red rocks of Edom.

echoes: |
  8 Esau is Edom
  15 These are the chiefs
  24 found the hot springs

questions: |
  100 | 6 | Which brother did Esau move away from, with all his animals? | Jacob | Joseph | Abel | Lot
  200 | 7 | Why could Esau and his brother no longer live in the same land? | They had too much livestock | They spoke different languages | A flood covered their fields | A king sent them away
  300 | 8 | What is Esau’s other name? | Edom | Israel | Moab | Ammon
  400 | 8 | In which hill country did Esau settle? | Seir | Gilead | Ararat | Bashan
  500 | 24 | What did Anah find in the wilderness while feeding his father’s donkeys? | Hot springs | A gold mine | Tar pits | A lost city

puzzleWords: |
  1 Edom | Esau’s other name, and his nation’s
  8 Seir | The hill country where Esau lived
