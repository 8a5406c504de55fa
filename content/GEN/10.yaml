title: The families of the earth
story: Noah
intro: Noah’s three sons have children, and their children have children. Take a deep breath, because here come the names of whole nations!
talk: All the peoples of the world belong to one big family. How should that change the way we treat someone from another country?

speeches: |
  9 like Nimrod | narrator

scenes:
  - from: 1
    title: Japheth’s family and the islands
    alt: Families sail in little boats toward green islands dotted with houses.
    picture: |
      sea noon wide
      island 74 far y:62 size:3.8
      village on:island size:0.32
      island 12 far y:54 size:2
      boat 36 y:92 size:1.7 focus
      japheth on:boat 48 pointing happy size:0.55
      woman on:boat 24 waving size:0.55
      boat 84 y:88 size:0.8
  - from: 6
    title: Ham’s family and mighty Nimrod
    alt: Nimrod the hunter lifts his great bow before the walled city that he built, as a deer walks away.
    picture: |
      hills afternoon
      city 72 back size:0.7
      ziggurat 12 far
      nimrod 28 raising stern holding:bow size:1.15 focus
      quiver 48
      deer 80 walking size:0.9
  - from: 21
    title: Shem’s family in the east
    alt: At a signpost below the mountains, families with camels part and go two different ways.
    picture: |
      valley dawn wide
      camel 36 left loaded walking y:72 size:0.6
      camel 64 loaded walking y:72 size:0.6
      signpost 50 size:0.85 y:96
      crowd 19 few left walking happy y:96 focus
      crowd 81 few walking happy y:96

echoes: |
  5 the islands
  9 a mighty hunter
  30 the mountain of the east

questions: |
  100 | 32 | All the nations after the flood came from the sons of which man? | Noah | Moses | Abel | Joseph
  200 | 9 | What was Nimrod famous for being? | A mighty hunter | A sweet singer | A wise judge | A brave sailor
  300 | 11 | Which city did Nimrod build in Assyria? | Nineveh | Jericho | Bethlehem | Hebron
  400 | 8 | Who was the father of Nimrod? | Cush | Gomer | Canaan | Aram
  500 | 25 | In the days of which son of Eber was the earth divided? | Peleg | Joktan | Shelah | Javan

puzzleWords: |
  8 Nimrod | A mighty hunter who built cities
  25 Peleg | In his days the earth was divided
