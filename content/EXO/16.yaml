title: Bread from the sky
story: The road to Sinai
intro: Israel has been walking for a month, and the food from Egypt is gone. Nothing grows in the wilderness.
talk: God gave just enough manna for each day. What do we mean when we pray, “Give us this day our daily bread”?

speeches: |
  3 We wish | israelites | grumbling
  4 Behold, I will | god | generously
  6 At evening | moses+aaron | announcing
  8 Now the LORD | moses | seriously
  9 Tell all | moses
  12 I have heard | god | patiently
  15 What is it | israelites | puzzled
  15 It is the bread ... | moses | gladly
  16 This is the thing ... | moses
  19 Let no one ... | moses | warning
  23 This is that ... | moses | explaining
  25-26 Eat that today ... | moses
  28-29 How long ... | god | sternly
  31 Manna | narrator
  32 This is the thing ... | moses
  33 Take a pot ... | moses | carefully

scenes:
  - from: 1
    title: Empty pots
    event: true
    alt: Hungry Israelites show Moses their empty bowls and dream of the stew and bread of Egypt.
    picture: |
      desert noon drought
      moses 12 worried holding:staff
      aaron 28 middle worried
      pot 46 size:1.5
      man 66 left offering angry holding:bowl focus
      boy 86 left offering sad holding:bowl
      dream 50 left size:0.8
      stew in:dream
      bread in:dream
  - from: 11
    title: Quail in the evening
    event: true
    alt: Plump quail flutter down all over the camp at sunset, and children run after them.
    picture: |
      camp sunset
      quail 50 flying count:12 spread:84 y:30 size:1.2
      boy 18 running joyful
      girl 84 left reaching joyful
      quail 50 size:2.2 focus
      quail 50 middle count:5 spread:50
  - from: 14
    title: What is it?
    event: true
    alt: White manna falls in the dawn light, and delighted children gather it into baskets.
    picture: |
      camp dawn
      manna-fall
      girl 46 praising size:1.3 focus
      boy 18 gleaning happy size:1.2
      woman 82 left offering amazed holding:manna
      manna 64 size:1.5 y:97
      manna 32 y:98
  - from: 27
    title: A pot to remember
    event: true
    alt: Aaron holds out his hands to a gleaming golden pot heaped with manna as Moses points to it.
    picture: |
      tent-interior
      glow 50
      stool 50
      manna-pot on:stool size:1.5 focus
      aaron 20 offering happy
      moses 84 left pointing happy

echoes: |
  4 bread from the sky
  15 What is it
  21 morning by morning
  31 wafers with honey

questions: |
  100 | 31 | What did Israel call the bread that God sent from the sky? | Manna | Barley | Omer | Myrrh
  200 | 13 | Which birds covered the camp one evening in the wilderness of Sin? | Quail | Doves | Ravens | Sparrows
  300 | 31 | What did the bread from the sky taste like when Israel first ate it? | Wafers with honey | Figs with milk | Cakes with raisins | Olives with salt
  400 | 21 | What happened to the bread from the sky when the sun grew hot? | It melted | It hardened | It blew away | It turned brown
  500 | 16 | How much bread from the sky was gathered for each person on an ordinary day? | An omer | An ephah | A hin | A homer

quotations: |
  4 Behold, I will rain bread from the sky for you

puzzleWords: |
  33 Aaron | He kept some manna in a pot
