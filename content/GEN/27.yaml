title: The stolen blessing
story: Jacob and Esau
intro: Isaac is old and can no longer see. He wants to give his great blessing to Esau, his older son, but Rebekah is listening.
talk: Jacob got what he wanted by lying, and the whole family was hurt. What can we do to mend things after a lie?

speeches: |
  1 My son | isaac | in an old voice
  1 Here I am | esau
  2 See now | isaac | slowly
  6 Behold, I | rebekah | whispering
  11 Behold, Esau | jacob | worried
  13 Let your | rebekah | firmly
  18 My father | jacob | nervously
  18 Here I am | isaac | unsure
  19 I am Esau | jacob | pretending
  20 How is it | isaac | puzzled
  20 Because the | jacob | thinking fast
  21 Please come | isaac | doubtful
  22 The voice | isaac | confused
  24 Are you | isaac
  24 I am | jacob | quietly
  25 Bring it | isaac
  26 Come near | isaac | lovingly
  27 Behold, the | isaac | giving a blessing
  31 Let my | esau | cheerfully
  32 Who are | isaac | startled
  32 I am your | esau
  33 Who, then | isaac | trembling
  34 Bless me | esau | crying out
  35 Your brother | isaac | sadly
  36 Isn’t he | esau | bitterly
  36 Haven’t you | esau | pleading
  37 Behold, I | isaac | helplessly
  38 Do you | esau | in tears
  39 Behold, your | isaac
  41 The days | esau | muttering angrily
  42 Behold, your | rebekah | urgently
  46 I am weary | rebekah | with a sigh

scenes:
  - from: 1
    title: Rebekah’s plan
    event: true
    alt: Rebekah whispers to Jacob beside two young goats and a cooking pot as Esau goes off with his bow.
    picture: |
      hills
      tent 14 back
      esau 86 back walking holding:bow size:1.2
      rebekah 16 speaking sly focus
      jacob 42 left thinking worried
      pot 60
      goat 72 middle left size:0.8
      goat 84 left size:0.8
  - from: 18
    title: The hands of Esau
    event: true
    alt: Blind old Isaac reaches out to feel the goat fur on the arms of Jacob, who kneels in Esau’s clothes by a dish of food.
    picture: |
      tent-interior close
      stool 76 left size:1.1 y:95
      isaac on:stool old offering blind
      jacob-in-goatskins 29 size:1.15 y:96 focus
      stew 10 y:99
  - from: 30
    title: Bless me too!
    event: true
    alt: Red-haired Esau kneels crying before blind old Isaac, his bow and his dish of food on the floor.
    picture: |
      tent-interior sunset
      bed 72 middle left
      isaac 76 left old shrugging blind
      esau 30 mourning size:1.2 focus
      meat 54 y:95
      bow 7 rotate:-8
  - from: 41
    title: Run to Haran
    event: true
    alt: By night, Rebekah points Jacob down the road while Esau glares from beside his tent.
    picture: |
      road dusk
      tent 12 back lit
      esau 12 middle sitting angry size:1.2
      rebekah 42 pointing worried y:96
      jacob 74 running afraid holding:bundle y:96 focus

echoes: |
  11 a hairy man
  24 Are you really my son
  34 Bless me
  43 obey my voice

questions: |
  100 | 19 | Who did Jacob pretend to be, to get his father’s blessing? | Esau | Laban | Abraham | Joseph
  200 | 16 | What did Rebekah put on Jacob’s hands and neck? | The skins of young goats | The feathers of doves | Red clay from the field | The leaves of a fig tree
  300 | 3 | What food did old Isaac ask his older son to hunt for? | Venison | Quail | Fish | Wild honey
  400 | 22 | What made blind Isaac suspect that the son before him was Jacob? | His voice | His smell | His footsteps | His cooking
  500 | 27 | Isaac said that the smell of his son was like the smell of what? | A field which the LORD has blessed | A cedar which the LORD has planted | A garden which the rain has watered | A loaf which is fresh from the oven

quotations: |
  22 The voice is Jacob’s voice ... hands of Esau
  38 Do you have just one blessing, my father

puzzleWords: |
  43 Haran | Where Rebekah told Jacob to flee
