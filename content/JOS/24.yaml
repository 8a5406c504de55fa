title: As for me and my house
story: Joshua’s farewell
intro: Joshua gathers all the tribes one last time. He has their whole story to tell, from the very beginning, and then a question to ask.
talk: Joshua said, “As for me and my house, we will serve the LORD.” What is one way our house can serve him tomorrow?

speeches: |
  2 The LORD | joshua | telling the great story
  16 Far be | israelites | wholeheartedly
  19 You can’t | joshua | warning them
  21 No, but | israelites | insisting
  22 You are | joshua | solemnly
  22 We are | israelites | loud and clear
  23 Now therefore | joshua | firmly
  24 We will | israelites | promising
  27 Behold, this | joshua | pointing to the stone

scenes:
  - from: 1
    title: The whole story
    event: true
    alt: Old Joshua tells the children of Abraham, Egypt and the grapes of the promised land, pictured above him.
    picture: |
      hills dusk
      joshua 16 old speaking happy focus
      dream 62 golden size:1.1
      abraham in:dream
      pyramid in:dream
      grapes in:dream size:1.3
      girl 50 left sitting amazed
      boy 76 left sitting happy
  - from: 14
    title: Choose today
    event: true
    alt: Joshua and his family lift their hands to God’s light, with a toppled idol at their feet.
    picture: |
      valley morning
      light 50 opening
      joshua 44 old praising focus
      woman 20 old praising
      girl 64 praising
      boy 8 praising
      fallen-idol 82 y:97
      crowd 82 back families praising left
  - from: 25
    title: The stone under the oak
    event: true
    alt: Joshua points to a great stone standing under a spreading oak.
    picture: |
      hills afternoon
      oak 66 middle size:1.25
      standing-stone 50 focus
      joshua 16 old pointing
      girl 76 left looking-up
      woman 90 left happy
  - from: 29
    title: At rest in the promised land
    event: true
    alt: A mother and child bring flowers to Joshua’s tomb, and Joseph’s Egyptian coffin has come home too.
    picture: |
      hills sunset
      tomb 62 middle sealed size:0.8
      coffin 72 size:0.95 focus
      woman 13 peaceful
      girl 33 offering holding:flowers

echoes: |
  13 vineyards and olive groves
  15 we will serve the LORD
  26 under the oak

questions: |
  100 | 15 | Joshua said, “As for me and my house, we will” do what? | Serve the LORD | Build a tower | Go back to Egypt | Sail the sea
  200 | 26 | What did Joshua set up under the oak as a witness? | A great stone | A golden lamp | A tall banner | A wooden table
  300 | 32 | Whose bones, carried up from Egypt, were buried in the ground that Jacob had bought? | Joseph’s | Abraham’s | Aaron’s | Benjamin’s
  400 | 1 | Where did Joshua gather all the tribes to choose whom they would serve? | Shechem | Gilgal | Hebron | Jericho
  500 | 29 | How old was Joshua when he died? | One hundred ten | One hundred twenty | One hundred thirty | One hundred five

quotations: |
  15 as for me and my house ... the LORD

puzzleWords: |
  1 Shechem | Where Israel promised to serve the LORD
  2 Terah | The father of Abraham
