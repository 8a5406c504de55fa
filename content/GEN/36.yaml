title: The family of Esau
story: Jacob comes home
intro: Before the story follows Jacob’s sons, it stops to remember his brother. Esau’s family grows into a whole nation, with chiefs and kings.
talk: The Bible keeps all these names, because every family matters to God. How many names in our own family can you remember?

scenes:
  - from: 1
    title: Esau moves to Seir
    event: true
    alt: Esau leads his family, camels and cattle toward tall red mountains.
    picture: |
      desert wide
      edom-cliffs
      camel 22 loaded walking y:86
      crowd 52 middle few walking
      esau 80 pointing happy size:1.4 y:96 focus
      cow 22 walking y:99 size:0.7
      goat 52 walking y:99
  - from: 9
    title: The chiefs of Edom
    alt: Chiefs stand beside their bright banners on the red cliffs of Edom, with Esau in the middle.
    picture: |
      desert afternoon wide
      edom-cliffs
      banner 8 y:20 size:0.4
      banner 92 y:17 size:0.35
      banner 18 middle deer color:teal
      banner 38 middle tower color:gold size:1.2
      banner 68 middle tents color:blue size:1.2
      banner 88 middle color:purple
      elder 10 size:1.1
      merchant 28 size:1.1
      esau 50 welcoming size:1.4 y:96 focus
      stranger 73 left size:1.1
      elder 90 left size:1.1
  - from: 20
    title: Anah finds hot springs
    alt: Anah and his donkeys stare at steaming pools of water in the wilderness.
    picture: |
      wilderness
      donkey 84 middle left bare
      donkey 40 back bare
      hot-spring 60 back
      shepherd 16 shielding amazed
      hot-spring 58 y:96 focus
  - from: 31
    title: Eight kings
    alt: Eight golden crowns arch over a king on his throne among the red rocks of Edom.
    picture: |
      desert sunset
      edom-cliffs
      crown 12 flying y:56 rotate:-40
      crown 19 flying y:39 rotate:-30
      crown 30 flying y:26 rotate:-18
      crown 43 flying y:19 rotate:-6
      crown 57 flying y:19 rotate:6
      crown 70 flying y:26 rotate:18
      crown 81 flying y:39 rotate:30
      crown 88 flying y:56 rotate:40
      throne 50
      king on:throne seated happy holding:scepter focus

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
