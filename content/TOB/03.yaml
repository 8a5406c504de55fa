title: Two prayers on one day
story: Tobit’s troubles
intro: Tobit is blind and has quarreled with Anna. Far away in Media, a young woman whom he has never met is just as sad.
talk: God was already sending help before Tobit and Sarah knew it. When you feel very sad, whom can you tell?

storyteller: |
  1-6 | tobit

speeches: |
  2 O Lord, you | tobit | praying in sorrow
  8 Do you not | maids-of-raguel | taunting
  10 I am the only | sarah-of-ecbatana | to herself
  11 Blessed are you | sarah-of-ecbatana | praying at the window

notes: |
  6 | violent | Tobit is so sad that he begs God to end his troubles, and not to turn away from him.
  8-10 | violent | An evil spirit has killed each of Sarah’s seven bridegrooms, the maids cruelly blame her, and in her deep sadness she remembers how much her father loves her.
  13-15 | violent | Sarah tells God that she has done no wrong, and begs him to take pity on her.

scenes:
  - from: 1
    title: Tobit prays in Nineveh
    event: true
    alt: Blind Tobit kneels in prayer in his dark house, his staff beside him and one lamp burning.
    picture: |
      house-interior night close
      tobit 42 praying blind focus
      stool 76
      lamp on:stool
      staff 12 middle
  - from: 7
    title: Sarah prays at her window
    event: true
    alt: Sarah weeps and lifts her hands by a window, while two maids point at her.
    picture: |
      house-interior dusk
      sarah-of-ecbatana 72 praying crying size:1.2 focus
      light-beam 72
      first-maid-of-raguel 14 thinking sly
      second-maid-of-raguel 34 pointing angry
  - from: 16
    title: Raphael is sent
    event: true
    alt: The angel Raphael comes down in a beam of light between Tobit and Sarah, who kneel far apart.
    picture: |
      hills dawn medium
      light 50 opening
      raphael 52 winged flying y:34 blessing happy size:0.9 focus
      tobit 18 kneeling blind
      sarah-of-ecbatana 83 left kneeling peaceful

echoes: |
  3 Remember me
  11 Blessed are you, O Lord
  16 The prayer of both was heard

questions: |
  100 | 1 | What did Tobit do when he was sad and weeping? | He prayed | He ran away | He hid | He went fishing
  200 | 17 | Who was sent to heal both Tobit and Sarah? | Raphael | Gabriel | Michael | Elijah
  300 | 11 | Where did Raguel’s daughter Sarah pray? | By the window | At the well | In the garden | At the city gate
  400 | 7 | In which city did Raguel and his daughter live? | Ecbatana | Nineveh | Rages | Thisbe
  500 | 17 | What was the name of the evil spirit that the angel was sent to bind? | Asmodaeus | Enemessar | Achiacharus | Sarchedonus

puzzleWords: |
  7 Sarah | She prayed by her window
  7 Media | The faraway land where Raguel lived
