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
  - from: 6
    title: Ham’s family and mighty Nimrod
    alt: Nimrod the hunter stands with his great bow before the walled cities that he built, as a deer leaps away.
  - from: 21
    title: Shem’s family in the east
    alt: Families with camels take two forking roads toward tents below a great mountain at sunrise.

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
