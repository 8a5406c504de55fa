title: Jephthah’s hasty promise
story: Abimelech and Jephthah
intro: The army of Ammon is camped in Gilead, and Israel has no one to lead them. This is a sad story about a promise that God never asked for.
talk: Jephthah tried to bargain for help that God was already giving. Why is it good to stop and think before we promise something?

speeches: |
  2 You will | brothers-of-jephthah | coldly
  6 Come and | elders-of-gilead | pleading
  7 Didn’t you | jephthah | hurt
  8 Therefore we | elders-of-gilead | humbly
  9 If you | jephthah | cautiously
  10 The LORD | elders-of-gilead | promising
  12 What do | jephthah | boldly
  13 Because Israel | king-of-ammon | demanding
  15 Jephthah says | jephthah | making his case
  30 If you | jephthah | hastily
  35 Alas, my | jephthah | heartbroken
  36 My father | daughter-of-jephthah | bravely
  37 Let this | daughter-of-jephthah | softly
  38 Go | jephthah | through tears

scenes:
  - from: 1
    title: Come and be our chief
    event: true
    alt: In the rocky land of Tob, the elders kneel and beg Jephthah to come home.
    picture: |
      wilderness afternoon
      jephthah 76 left refusing focus
      elder 44 kneeling worried
      elder 16 offering worried holding:helmet
      campfire 93 middle
  - from: 12
    title: A letter to the king of Ammon
    event: true
    alt: Jephthah writes a long letter at a table, remembering Israel’s journey from Egypt.
    picture: |
      tent-interior
      jephthah 20 thinking focus
      table 54
      letter 48 on:table
      pen-and-ink 62 on:table
      dream 64
      pyramid in:dream
      crowd in:dream travelers few walking
  - from: 23
    title: The king will not listen
    event: true
    alt: A messenger holds out Jephthah’s scroll, but the king of Ammon refuses it from his throne.
    picture: |
      hall sunset
      throne 74 left size:1.15
      king-of-ammon on:throne left refusing angry focus
      young-attendant 22 offering worried holding:scroll size:1.2
  - from: 29
    title: Tambourines at the door
    alt: Jephthah’s daughter dances out of the house with a tambourine, and her father covers his face.
    picture: |
      hills afternoon
      house 80 middle size:0.8
      jephthahs-daughter 62 left dancing holding:tambourine focus
      jephthah 20 weeping
      shield 38
  - from: 37
    title: Remembered on the mountains
    alt: Jephthah’s daughter and her friends comfort one another among mountain flowers.
    picture: |
      summit dusk
      jephthahs-daughter 44 embracing sad focus
      woman 59 youth left embracing sad
      woman 18 youth mourning
      wildflowers 82 size:1.4
      tambourine 32 y:98

notes: |
  1 | sexual | Jephthah, the son of Gilead, is a mighty warrior. He has a different mother from his brothers.
  31 | violent | Jephthah rashly promises to give up whatever first comes out of his house to meet him.
  37-39 | violent | Jephthah’s daughter grieves with her friends, and then loses her life because of a vow that God never asked for.

echoes: |
  6 Come and be our chief
  17 Please let me pass
  27 the LORD the Judge

questions: |
  100 | 34 | Who came out dancing to meet Jephthah when he came home? | His daughter | His mother | His brother | His servant
  200 | 6 | What did the elders of Gilead ask Jephthah to be? | Their chief | Their priest | Their shepherd | Their scribe
  300 | 12 | What did Jephthah send to the king of Ammon before any fighting? | Messengers | Gold | Horses | Spies
  400 | 3 | In which land did Jephthah live after his brothers drove him out? | Tob | Nod | Uz | Seir
  500 | 26 | How long did Jephthah say that Israel had lived in Heshbon? | Three hundred years | One hundred years | Two hundred years | Four hundred years

quotations: |
  7 Why have you come to me now ... in distress

puzzleWords: |
  5 Gilead | Its elders asked Jephthah to come home
  4 Ammon | Its king would not listen to Jephthah
